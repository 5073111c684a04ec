import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ChipTabs, MissingRecordScreen, Screen, ScrollBody } from '../../components/common';
import { ActionItemSheet } from '../../components/debrief/ActionItemSheet';
import { CornerStep } from '../../components/debrief/CornerStep';
import { DebriefSummary } from '../../components/debrief/DebriefSummary';
import { ConditionsStep, HandlingStep, VerdictStep } from '../../components/debrief/QuestionSteps';
import { useShareDebrief } from '../../components/debrief/useShareDebrief';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useRecord } from '../../hooks/useRecords';
import { selectDebriefCorners } from '../../store/selectors/debriefs';
import { saveDebriefAnswers } from '../../store/thunks/debriefs';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';

const STEPS = [
  { value: 'conditions', label: 'Track', component: ConditionsStep },
  { value: 'handling', label: 'Car', component: HandlingStep },
  { value: 'corners', label: 'Corners', component: CornerStep },
  { value: 'verdict', label: 'Verdict', component: VerdictStep },
  { value: 'summary', label: 'Summary', component: DebriefSummary },
];

function Debrief({ session, params, navigation }) {
  const sessionId = session.id;
  const dispatch = useDispatch();
  const { clock, showToast } = useAdapters();
  const { showMenu } = useDialogs();
  const car = useRecord('car', session.carId);
  const completedAt = useRecord('debrief', sessionId)?.completedAt;
  const isFinished = Boolean(completedAt);
  const corners = useSelector((state) => selectDebriefCorners(state, sessionId));
  const [shareDebrief, isSharing] = useShareDebrief(sessionId);
  const [isAddingItem, setIsAddingItem] = useState(false);
  // The step stays when a teammate finishes the debrief while this screen is open.
  const [openedAtMs] = useState(() => clock.now());
  const initialStep = Date.parse(completedAt) <= openedAtMs ? 'summary' : 'conditions';

  const requestedStep = params.step ?? (params.cornerNumber ? 'corners' : initialStep);
  const step = STEPS.find(({ value }) => value === requestedStep) ?? STEPS[0];
  const corner = corners.find(({ number }) => number === Number(params.cornerNumber)) ?? corners[0];
  const nextCorner = step.value === 'corners' && corners[corners.indexOf(corner) + 1];
  const showStep = (value) => navigation.setParams({ step: value });
  const showCorner = useCallback(
    (cornerNumber) => navigation.setParams({ step: 'corners', cornerNumber }),
    [navigation],
  );

  const [finishDebrief, isFinishing] = useAction(async () => {
    if (!isFinished) {
      const answers = { completedAt: new Date(clock.now()).toISOString() };
      await dispatch(saveDebriefAnswers(sessionId, answers));
      showToast('Debrief finished');
    }
    showStep('summary');
  });

  function getMainAction() {
    if (nextCorner) {
      return { label: 'Next corner', onPress: () => showCorner(nextCorner.number) };
    }
    if (step.value === 'summary' && isFinished) {
      return {
        label: 'Share PDF',
        icon: 'share-outline',
        isLoading: isSharing,
        onPress: shareDebrief,
      };
    }
    if (step.value === 'summary' || step.value === 'verdict') {
      return { label: 'Finish', isLoading: isFinishing, onPress: finishDebrief };
    }
    return { label: 'Next', onPress: () => showStep(STEPS[STEPS.indexOf(step) + 1].value) };
  }

  const openMenu = () =>
    showMenu('Debrief', [
      { label: 'Share as PDF', icon: 'share-outline', onPress: shareDebrief },
      session.carId && {
        label: 'Open the setup sheet',
        icon: 'options-outline',
        onPress: () => navigation.navigate('SetupSheet', { sheetId: sessionId }),
      },
      {
        label: 'Open the analysis',
        icon: 'analytics-outline',
        onPress: () => navigation.navigate('SessionAnalysis', { sessionId }),
      },
    ]);

  const ratedCount = corners.filter(({ isRated }) => isRated).length;
  const progress =
    step.value === 'corners' ? `${ratedCount} of ${corners.length} corners` : formatCarLabel(car);

  return (
    <Screen
      title="Debrief"
      subtitle={joinParts(getSessionName(session), progress)}
      onOpenMenu={openMenu}
      toolbar={<ChipTabs options={STEPS} value={step.value} onChange={showStep} />}
      footer={
        <>
          <Button
            isFlexible
            variant="secondary"
            icon="construct-outline"
            label="Add job"
            onPress={() => setIsAddingItem(true)}
          />
          <Button isFlexible {...getMainAction()} />
        </>
      }
    >
      <ScrollBody key={step.value}>
        <step.component
          sessionId={sessionId}
          corners={corners}
          corner={corner}
          onSelectCorner={showCorner}
        />
      </ScrollBody>
      {isAddingItem && (
        <ActionItemSheet item={{ sessionId }} onClose={() => setIsAddingItem(false)} />
      )}
    </Screen>
  );
}

/** Opens on `step` or `cornerNumber`. Without either, a finished debrief opens on its summary. */
export function DebriefScreen({ route: { params }, navigation }) {
  const session = useRecord('session', params.sessionId);
  return session ? (
    <Debrief key={session.id} session={session} params={params} navigation={navigation} />
  ) : (
    <MissingRecordScreen title="Debrief" noun="session" />
  );
}
