import { useDispatch } from 'react-redux';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
  SkeletonCards,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDialogs } from '../../hooks/useDialogs';
import { addPasskey, fetchPasskeys, removePasskey } from '../../services/api/passkeys';
import { callApi } from '../../store/thunks/sessionThunk';
import { formatDate, formatDateTime } from '../../utils/format';

function describePasskey({ createdAt, lastUsedAt }) {
  const lastUse = lastUsedAt ? `Last used ${formatDateTime(lastUsedAt)}` : 'Not used yet';
  return `Added ${formatDate(createdAt)}\n${lastUse}`;
}

export function PasskeysScreen() {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const authenticator = useAdapters().passkeys;
  const canAdd = Boolean(authenticator?.isSupported());
  const { data: passkeys, error, isLoading, reload } = useApiQuery(fetchPasskeys);

  const [requestPasskey, isAdding] = useAction(() =>
    dispatch(callApi(addPasskey, authenticator)).then(reload),
  );
  const [requestRemoval] = useAction(async (id) => {
    const isConfirmed = await askConfirmation({
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    return isConfirmed && dispatch(callApi(removePasskey, id)).then(reload);
  });

  return (
    <Screen
      title="Passkeys"
      footer={
        canAdd && (
          <Button
            isFlexible
            icon="finger-print"
            label="Add a passkey"
            isLoading={isAdding}
            onPress={requestPasskey}
          />
        )
      }
    >
      <ScrollBody>
        {!canAdd && <Notice tone="neutral" message="This phone can’t create passkeys." />}
        {isLoading && <SkeletonCards count={1} />}
        {error && !passkeys && <ErrorState error={error} onRetry={reload} />}
        {passkeys?.length === 0 && (
          <EmptyState
            icon="finger-print"
            title="No passkeys yet"
            message="A passkey signs you in with your face, fingerprint or screen lock."
          />
        )}
        {passkeys?.length > 0 && (
          <ListGroup>
            {passkeys.map((passkey) => (
              <ListRow
                key={passkey.id}
                title="Passkey"
                subtitle={describePasskey(passkey)}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    color="danger"
                    label="Remove passkey"
                    onPress={() => requestRemoval(passkey.id)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
