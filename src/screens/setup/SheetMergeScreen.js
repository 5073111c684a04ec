import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  EmptyState,
  MissingRecordScreen,
  Notice,
  Screen,
  ScrollBody,
  Text,
} from '../../components/common';
import { selectDifferenceDetail } from '../../components/setup/changeDetails';
import { MergeChoice } from '../../components/setup/MergeChoice';
import { SetupDiffList } from '../../components/setup/SetupDiffList';
import { selectSheetOption } from '../../components/setup/sheetOptions';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useRecord } from '../../hooks/useRecords';
import { selectHeldMergeFields } from '../../store/selectors/sync';
import { getMergeNoticeName, resolveSheetMerge } from '../../store/thunks/conflicts';
import { saveLocalValue, selectLocalValue } from '../../store/thunks/localValues';
import { formatDateTime } from '../../utils/format';

const CREATE_DROPPED_MESSAGE =
  'A teammate started this sheet first. It keeps their starting point, with your edits on top.';

/** Lists merge fields from their base value to their value on `side`: `mine` or `theirs`. */
function MergedFields({ title, fields, side, sheetId, timezone }) {
  const changes = fields
    .map((field) => ({ path: field.path, oldValue: field.base, newValue: field[side] }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
  const details = useSelector(
    (state) => changes.map((change) => selectDifferenceDetail(state, sheetId, change, timezone)),
    shallowEqual,
  );
  return (
    changes.length > 0 && (
      <Card>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <SetupDiffList
          changes={changes}
          timezone={timezone}
          getDetail={(change) => details[changes.indexOf(change)]}
        />
      </Card>
    )
  );
}

function useDismissNotice(sheetId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return async function dismissNotice() {
    await dispatch(saveLocalValue(getMergeNoticeName(sheetId), undefined));
    navigation.goBack();
  };
}

function HeldMerge({ fields, notice, subtitle, ...sheetProps }) {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const dismissNotice = useDismissNotice(sheetProps.sheetId);
  // A choice holds the teammate's value that it was made against, and is reset when that changes.
  const [decisions, setDecisions] = useState({});
  const conflicts = fields.filter((field) => field.isConflict);
  const getChoice = ({ path, theirs }) =>
    decisions[path]?.theirs === theirs ? decisions[path].choice : undefined;
  const unresolvedCount = conflicts.filter((field) => !getChoice(field)).length;

  const [mergeChanges, isMerging] = useAction(async () => {
    const choices = Object.fromEntries(conflicts.map((field) => [field.path, getChoice(field)]));
    await dispatch(resolveSheetMerge(sheetProps.sheetId, choices));
    showToast('Changes merged');
    await dismissNotice();
  });

  return (
    <Screen
      title="Merge changes"
      subtitle={subtitle}
      hasSyncBadge={false}
      footer={
        <Button
          isFlexible
          label={unresolvedCount > 0 ? `Choose ${unresolvedCount} more` : 'Merge'}
          disabled={unresolvedCount > 0}
          isLoading={isMerging}
          onPress={mergeChanges}
        />
      }
    >
      <ScrollBody>
        <Notice
          icon="git-merge-outline"
          title="Which value is on the car?"
          message={
            notice?.isCreateDropped
              ? CREATE_DROPPED_MESSAGE
              : 'A teammate saved these fields while you were editing them.'
          }
        />
        {conflicts.map((field) => (
          <MergeChoice
            key={field.path}
            {...sheetProps}
            field={field}
            choice={getChoice(field)}
            onChoose={(choice) =>
              setDecisions({ ...decisions, [field.path]: { choice, theirs: field.theirs } })
            }
          />
        ))}
        <MergedFields
          {...sheetProps}
          title="Your other changes are kept"
          side="mine"
          fields={fields.filter((field) => !field.isConflict)}
        />
      </ScrollBody>
    </Screen>
  );
}

function CompletedMerge({ notice, subtitle, ...sheetProps }) {
  const [dismissNotice] = useAction(useDismissNotice(sheetProps.sheetId));
  return (
    <Screen
      title="Merged changes"
      subtitle={subtitle}
      footer={<Button isFlexible label="Got it" onPress={dismissNotice} />}
    >
      <ScrollBody>
        <Notice
          tone="success"
          icon="git-merge-outline"
          title={`Merged ${formatDateTime(notice.mergedAt, sheetProps.timezone)}`}
          message={
            notice.isCreateDropped
              ? CREATE_DROPPED_MESSAGE
              : 'None of your changes disagreed with a teammate’s, so the sheet has them all.'
          }
        />
        <MergedFields {...sheetProps} title="Theirs" side="theirs" fields={notice.theirFields} />
        <MergedFields {...sheetProps} title="Yours" side="mine" fields={notice.myFields} />
      </ScrollBody>
    </Screen>
  );
}

export function SheetMergeScreen({ route, navigation }) {
  const { sheetId } = route.params;
  const sheet = useRecord('setupSheet', sheetId);
  const event = useRecord('event', useRecord('session', sheetId)?.eventId);
  const subtitle = useSelector((state) => selectSheetOption(state, sheetId).label);
  const fields = useSelector((state) => selectHeldMergeFields(state, sheetId));
  const notice = useSelector((state) => selectLocalValue(state, getMergeNoticeName(sheetId)));
  const mergeProps = { sheetId, subtitle, notice, timezone: event?.timezone };

  if (!sheet) {
    return <MissingRecordScreen title="Merge changes" noun="setup sheet" />;
  }
  if (fields) {
    return <HeldMerge fields={fields} {...mergeProps} />;
  }
  if (notice) {
    return <CompletedMerge {...mergeProps} />;
  }
  return (
    <Screen title="Merge changes" subtitle={subtitle}>
      <ScrollBody>
        <EmptyState
          icon="git-merge-outline"
          tone="success"
          title="Nothing to merge"
          message="This sheet has no conflicting changes."
          action={{ label: 'Go back', variant: 'tinted', onPress: () => navigation.goBack() }}
        />
      </ScrollBody>
    </Screen>
  );
}
