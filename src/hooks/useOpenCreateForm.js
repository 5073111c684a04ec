import { getEntity } from '@outlap/domain/entities';
import { assertWithinTierLimit } from '@outlap/domain/tiers';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { selectRecords, selectTeam } from '../store/selectors/records';
import { useAction } from './useAction';

/** Returns `openForm(params)`. At the tier limit it shows the upgrade prompt before any typing. */
export function useOpenCreateForm(entityName, routeName) {
  const navigation = useNavigation();
  const store = useStore();
  const [openForm] = useAction((params) => {
    const state = store.getState();
    const { tierResource, isCounted } = getEntity(entityName);
    const recordCount = selectRecords(state, entityName).filter(isCounted).length;
    assertWithinTierLimit(selectTeam(state)?.tier ?? 'free', tierResource, recordCount + 1);
    navigation.navigate(routeName, params);
  });
  return openForm;
}
