import { hasTierFeature } from '@outlap/domain/tiers';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { SeasonResults } from '../../components/analysis/SeasonResults';
import { SessionPickerSheet } from '../../components/analysis/SessionPickerSheet';
import { ChipTabs, EmptyState, FirstSyncGate, Screen, ScrollBody } from '../../components/common';
import { getErrorMessage } from '../../config/messages';
import { usePermission, useTeam } from '../../hooks/useMember';
import { useSeasonComparison } from '../../hooks/useSeasonComparison';
import { selectTracks } from '../../store/selectors/analysisEntries';

const DEFAULT_SESSION_COUNT = 4;

const getTrackName = (track) => track.entries.at(-1).event.track;

/** The latest sessions of the anchor's car up to it, or else the track's latest sessions. */
function listDefaultIds(entries, anchorId) {
  const anchor = entries.find(({ session }) => session.id === anchorId) ?? entries.at(-1);
  const carEntries = entries.filter((entry) => entry.car === anchor.car);
  const otherEntries = (carEntries.length > 1 ? carEntries : entries).filter((e) => e !== anchor);
  return [...otherEntries.slice(1 - DEFAULT_SESSION_COUNT), anchor].map(
    ({ session }) => session.id,
  );
}

function UpgradePrompt({ tier, navigation }) {
  const isOwner = usePermission('team:own');
  const limit = getErrorMessage({
    code: 'tier_limit',
    details: { tier, resource: 'seasonComparison' },
  });
  const offer = 'With Plus or Pro, see what each setup change was worth, corner by corner.';
  return (
    <EmptyState
      icon="rocket-outline"
      title="Upgrade your plan"
      message={`${limit} ${offer}${isOwner ? '' : ' Ask the team’s owner to upgrade.'}`}
      action={isOwner && { label: 'See plans', onPress: () => navigation.navigate('Subscription') }}
    />
  );
}

function TrackComparison({ track: { layout, entries }, anchorId, navigation }) {
  const [chosenIds, setChosenIds] = useState([]);
  const [referenceId, setReferenceId] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const comparedEntries = useMemo(() => {
    const listEntries = (ids) => entries.filter(({ session }) => ids.includes(session.id));
    const chosenEntries = listEntries(chosenIds);
    const isReference = (entry) => Number(entry.session.id === referenceId);
    return (
      chosenEntries.length > 1 ? chosenEntries : listEntries(listDefaultIds(entries, anchorId))
    ).sort((a, b) => isReference(b) - isReference(a));
  }, [entries, chosenIds, anchorId, referenceId]);
  const { results, tierError } = useSeasonComparison(layout, comparedEntries);

  function confirmSessions(ids) {
    setChosenIds(ids);
    setIsChoosing(false);
  }

  if (tierError) {
    return <UpgradePrompt tier={tierError.details.tier} navigation={navigation} />;
  }
  return (
    <>
      <SeasonResults
        layout={layout}
        entries={comparedEntries}
        results={results}
        onChoose={() => setIsChoosing(true)}
        onSetReference={setReferenceId}
        onOpen={(sessionId) => navigation.navigate('SessionAnalysis', { sessionId })}
      />
      {isChoosing && (
        <SessionPickerSheet
          entries={entries}
          initialIds={comparedEntries.map(({ session }) => session.id)}
          onConfirm={confirmSessions}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function SeasonComparisonScreen({ route, navigation }) {
  const anchorId = route.params?.sessionId;
  const tier = useTeam()?.tier;
  const isIncluded = hasTierFeature(tier, 'seasonComparison');
  const tracks = useSelector(selectTracks);
  const [layoutId, setLayoutId] = useState(null);
  const track =
    tracks.find(({ layout }) => layout.id === layoutId) ??
    tracks.find(({ entries }) => entries.some(({ session }) => session.id === anchorId)) ??
    tracks[0];
  const trackOptions = tracks.map((entry) => ({
    value: entry.layout.id,
    label: getTrackName(entry),
  }));

  function renderContent() {
    if (tier && !isIncluded) {
      return <UpgradePrompt tier={tier} navigation={navigation} />;
    }
    if (track?.entries.length > 1) {
      return <TrackComparison key={track.layout.id} {...{ track, anchorId, navigation }} />;
    }
    return (
      <EmptyState
        icon="git-compare-outline"
        title="Nothing to compare yet"
        message="It takes two sessions with GPS laps at the same track. Add the logger file of another session."
      />
    );
  }

  return (
    <Screen
      title="Season comparison"
      subtitle={track && getTrackName(track)}
      toolbar={
        isIncluded &&
        tracks.length > 1 && (
          <ChipTabs options={trackOptions} value={track.layout.id} onChange={setLayoutId} />
        )
      }
    >
      <FirstSyncGate>
        <ScrollBody isRefreshable>{renderContent()}</ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
