import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useMember';
import { useTeamLogo } from '../../hooks/useTeamLogo';
import { createSheetPdf } from '../../services/setup/sheetPdf';
import { selectGearingSource } from '../../store/selectors/gearing';
import { selectHasDraft } from '../../store/selectors/sheetDrafts';
import { selectSheetPdfData } from '../../store/selectors/sheetPdfData';
import { deleteRecord } from '../../store/thunks/edits';
import { discardDraft, saveDraft } from '../../store/thunks/sheetDrafts';

/** Returns the sheet's menu and two of its actions. `openPanel` takes `copy`, `rename` or `units`. */
export function useSheetActions(sheet, title, openPanel) {
  const store = useStore();
  const navigation = useNavigation();
  const { sharing } = useAdapters();
  const { askConfirmation, showMenu } = useDialogs();
  const logoUri = useTeamLogo();
  const canManage = usePermission('baseline:write');
  const { id: sheetId, carId, sessionId } = sheet;

  /** Copies, comparisons and PDFs read the saved sheet, so a draft is saved first. */
  const [runOnSavedSheet] = useAction(async (action) => {
    if (selectHasDraft(store.getState(), sheetId)) {
      const isConfirmed = await askConfirmation({
        title: 'Save your changes first?',
        message: 'This uses the saved sheet.',
        confirmLabel: 'Save and continue',
      });
      if (!isConfirmed) {
        return;
      }
      await store.dispatch(saveDraft(sheetId));
    }
    await action();
  });

  const sharePdf = () =>
    runOnSavedSheet(() =>
      sharing.sharePdf(createSheetPdf(selectSheetPdfData(store.getState(), sheetId), logoUri)),
    );
  const openWithSavedSheet = (routeName, params) => () =>
    runOnSavedSheet(() => navigation.navigate(routeName, params));

  /** Before the session has laps, the optimizer uses an earlier run and applies to this sheet. */
  const openGearing = () =>
    runOnSavedSheet(() => {
      const source = selectGearingSource(store.getState(), sessionId);
      const isEarlierRun = source && source.id !== sessionId;
      navigation.navigate(
        'Gearing',
        isEarlierRun ? { sessionId: source.id, targetId: sessionId } : { sessionId },
      );
    });

  const [deleteBaseline] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${title}?`,
      message: 'Sheets that were copied from it keep their values and highlights.',
      confirmLabel: 'Delete baseline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.dispatch(discardDraft(sheetId));
      await store.dispatch(deleteRecord('setupSheet', sheetId));
      navigation.goBack();
    }
  });

  const menuItems = [
    { label: 'Share as PDF', icon: 'share-outline', onPress: sharePdf },
    {
      label: 'Compare with another sheet',
      icon: 'git-compare-outline',
      onPress: openWithSavedSheet('SetupCompare', { sheetId }),
    },
    {
      label: 'Copy to another car or session',
      icon: 'copy-outline',
      onPress: () => runOnSavedSheet(() => openPanel('copy')),
    },
    canManage && {
      label: sessionId ? 'Mark as baseline' : 'Copy as a new baseline',
      icon: 'bookmark-outline',
      onPress: openWithSavedSheet('NewBaseline', { carId, sourceId: sheetId }),
    },
    sessionId && {
      label: 'Gearing optimizer',
      icon: 'speedometer-outline',
      onPress: openGearing,
    },
    { label: 'Units', icon: 'swap-horizontal', onPress: () => openPanel('units') },
    canManage && {
      label: 'Choose the team’s fields',
      icon: 'options-outline',
      onPress: () => navigation.navigate('SetupFields'),
    },
    canManage &&
      !sessionId && { label: 'Rename', icon: 'create-outline', onPress: () => openPanel('rename') },
    canManage &&
      !sessionId && {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: deleteBaseline,
      },
  ];

  return { sharePdf, openGearing, openMenu: () => showMenu(title, menuItems) };
}
