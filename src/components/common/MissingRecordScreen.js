import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { FirstSyncGate, ScrollBody } from './ScreenBody';
import { SkeletonCards } from './Skeleton';

/** Stands in for a screen whose record is still loading, or was deleted. `noun` is lowercase. */
export function MissingRecordScreen({ title, noun }) {
  const navigation = useNavigation();
  // A link may name a record that the sync after launch is about to bring.
  const isSyncing = useSelector(({ sync }) => !sync.lastSuccessAt && !sync.errorCode);
  return (
    <Screen title={title}>
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          {isSyncing ? (
            <SkeletonCards />
          ) : (
            <EmptyState
              icon="trash-outline"
              tone="neutral"
              title={`This ${noun} isn’t here`}
              message="A teammate may have deleted it, or it hasn’t reached this phone yet."
              action={{
                label: 'Go back',
                variant: 'tinted',
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
