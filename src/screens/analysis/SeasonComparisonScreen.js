import { hasTierFeature } from '@outlap/domain/tiers';
import { formatQuantity } from '@outlap/domain/units';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { SeasonResults } from '../../components/analysis/SeasonResults';
import { SessionPickerSheet } from '../../components/analysis/SessionPickerSheet';
import { ChipTabs, EmptyState, FirstSyncGate, Screen, ScrollBody } from '../../components/common';
import { getErrorMessage } from '../../config/messages';
import { usePermission, useTeam } from '../../hooks/useMember';
import { useSeasonComparison } from '../../hooks/useSeasonComparison';
import { useUnits } from '../../hooks/useUnits';
import { selectTracks } from '../../store/selectors/analysisEntries';
import { joinParts } from '../../utils/format';

const DEFAULT_SESSION_COUNT = 4;

/** Two layouts of one venue differ by their length. */
function getTrackLabel({ name, layout }, tracks, units) {
  const isNameShared = tracks.some((other) => other.name === name && other.layout !== layout);
  return joinParts(name, isNameShared && formatQuantity(layout.lengthM, 'distance', units));
}

/** The anchor and the latest other sessions of its car, or else those of any car. */
function listDefaultIds(entries, anchorId) {
  const anchor = entries.find(({ session }) => session.id === anchorId) ?? entries.at(-1);
  const carEntries = entries.filter((entry) => entry.car === anchor.car);
  const otherEntries = (carEntries.length > 1 ? carEntries : entries).filter(
    (entry) => entry !== anchor,
  );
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
  const units = useUnits();
  const [layoutId, setLayoutId] = useState(null);
  const track =
    tracks.find(({ layout }) => layout.id === layoutId) ??
    tracks.find(({ entries }) => entries.some(({ session }) => session.id === anchorId)) ??
    tracks[0];
  const trackOptions = tracks.map((entry) => ({
    value: entry.layout.id,
    label: getTrackLabel(entry, tracks, units),
  }));

  function renderContent() {
    if (tier && !isIncluded) {
      return <UpgradePrompt tier={tier} navigation={navigation} />;
    }
    if (track?.entries.length > 1) {
      return (
        <TrackComparison
          key={track.layout.id}
          track={track}
          anchorId={anchorId}
          navigation={navigation}
        />
      );
    }
    return (
      <EmptyState
        icon="git-compare-outline"
        title="Nothing to compare yet"
        message="It takes two sessions with GPS laps at the same track. Add the logger file of another session."
        action={{
          label: 'Go to sessions',
          variant: 'tinted',
          onPress: () => navigation.navigate('Analysis'),
        }}
      />
    );
  }

  return (
    <Screen
      title="Season comparison"
      subtitle={track?.name}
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
