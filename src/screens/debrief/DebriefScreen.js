import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ChipTabs, MissingRecordScreen, Screen, ScrollBody } from '../../components/common';
import { ActionItemSheet } from '../../components/debrief/ActionItemSheet';
import { ConditionsStep } from '../../components/debrief/ConditionsStep';
import { CornerStep } from '../../components/debrief/CornerStep';
import { HandlingStep } from '../../components/debrief/HandlingStep';
import { NoteSheet } from '../../components/debrief/NoteSheet';
import { SummaryStep } from '../../components/debrief/SummaryStep';
import { useShareDebrief } from '../../components/debrief/useShareDebrief';
import { VerdictStep } from '../../components/debrief/VerdictStep';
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
  { value: 'summary', label: 'Summary', component: SummaryStep },
];

function Debrief({ session, params, navigation }) {
  const sessionId = session.id;
  const dispatch = useDispatch();
  const bodyRef = useRef(null);
  const { clock, showToast } = useAdapters();
  const { showMenu } = useDialogs();
  const car = useRecord('car', session.carId);
  const driver = useRecord('member', session.driverMemberId);
  const completedAt = useRecord('debrief', sessionId)?.completedAt;
  const isFinished = Boolean(completedAt);
  const corners = useSelector((state) => selectDebriefCorners(state, sessionId));
  const [shareDebrief, isSharing] = useShareDebrief(sessionId);
  const [openSheet, setOpenSheet] = useState();
  const closeSheet = () => setOpenSheet();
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

  useEffect(() => {
    bodyRef.current?.scrollTo({ y: 0 });
  }, [corner.number]);

  const [finishDebrief, isFinishing] = useAction(async () => {
    if (!isFinished) {
      const answers = { completedAt: new Date(clock.now()).toISOString() };
      await dispatch(saveDebriefAnswers(sessionId, answers));
      showToast('Debrief finished');
    }
    showStep('summary');
  });

  const openAnalysis = () => navigation.navigate('SessionAnalysis', { sessionId });
  const isReviewing = step.value === 'summary' && isFinished;
  const secondaryAction = isReviewing
    ? { label: 'Share PDF', icon: 'share-outline', isLoading: isSharing, onPress: shareDebrief }
    : { label: 'Add job', icon: 'construct-outline', onPress: () => setOpenSheet('actionItem') };

  function getMainAction() {
    if (nextCorner) {
      return { label: 'Next corner', onPress: () => showCorner(nextCorner.number) };
    }
    if (isReviewing) {
      return { label: 'See analysis', onPress: openAnalysis };
    }
    if (step.value === 'summary' || step.value === 'verdict') {
      return { label: 'Finish', isLoading: isFinishing, onPress: finishDebrief };
    }
    return { label: 'Next', onPress: () => showStep(STEPS[STEPS.indexOf(step) + 1].value) };
  }

  const openMenu = () =>
    showMenu('Debrief', [
      {
        label: 'Add a note',
        icon: 'chatbubble-ellipses-outline',
        onPress: () => setOpenSheet('note'),
      },
      { label: 'Share as PDF', icon: 'share-outline', onPress: shareDebrief },
      session.carId && {
        label: 'Open the setup sheet',
        icon: 'options-outline',
        onPress: () => navigation.navigate('SetupSheet', { sheetId: sessionId }),
      },
      {
        label: 'Open the analysis',
        icon: 'analytics-outline',
        onPress: openAnalysis,
      },
    ]);

  const ratedCount = corners.filter(({ isRated }) => isRated).length;
  const detail =
    step.value === 'corners' ? `${ratedCount} of ${corners.length} corners` : driver?.displayName;

  return (
    <Screen
      title={joinParts('Debrief', formatCarLabel(car))}
      subtitle={joinParts(getSessionName(session), detail)}
      onOpenMenu={openMenu}
      toolbar={<ChipTabs options={STEPS} value={step.value} onChange={showStep} />}
      footer={
        <>
          <Button isFlexible variant="secondary" {...secondaryAction} />
          <Button isFlexible {...getMainAction()} />
        </>
      }
    >
      <ScrollBody key={step.value} ref={bodyRef} isRefreshable>
        <step.component
          sessionId={sessionId}
          corners={corners}
          corner={corner}
          onSelectCorner={showCorner}
        />
      </ScrollBody>
      {openSheet === 'actionItem' && <ActionItemSheet item={{ sessionId }} onClose={closeSheet} />}
      {openSheet === 'note' && (
        <NoteSheet
          sessionId={sessionId}
          corner={step.value === 'corners' ? corner : undefined}
          onClose={closeSheet}
        />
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
