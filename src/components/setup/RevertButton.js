import { useSetupFormat } from '../../hooks/useSetupFormat';
import { IconButton } from '../common';
import { useSheetEditor } from './SheetEditorContext';

const REVERT_BUTTON_STYLE = { marginRight: -10 };

/** Drafts the change's old value. Saving it logs the revert as a change of its own. */
export function RevertButton({ change: { path, oldValue } }) {
  const { isEditable, editFields } = useSheetEditor();
  const { getLabel } = useSetupFormat();
  return (
    isEditable && (
      <IconButton
        label={`Revert ${getLabel(path)}`}
        icon="arrow-undo-outline"
        size={18}
        color="primary"
        style={REVERT_BUTTON_STYLE}
        onPress={() => editFields([{ path, newValue: oldValue }])}
      />
    )
  );
}
