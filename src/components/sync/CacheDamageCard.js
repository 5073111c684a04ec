import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { CACHE_DAMAGE_NAME } from '../../services/cache/loadMemberCache';
import { saveLocalValue } from '../../store/thunks/localValues';
import { formatCount } from '../../utils/format';
import { Button, Card, Text } from '../common';

export function CacheDamageCard({ lostEditCount }) {
  const dispatch = useDispatch();
  const [dismissNotice] = useAction(() => dispatch(saveLocalValue(CACHE_DAMAGE_NAME, undefined)));
  return (
    <Card stripe={lostEditCount > 0 ? 'danger' : 'warning'}>
      <Text variant="cardTitle">Some data on this phone couldn’t be read</Text>
      <Text color="textMuted">
        {lostEditCount > 0
          ? `Your team’s data is downloaded again, but ${formatCount(lostEditCount, 'unsent change')} couldn’t be recovered. Check your latest work.`
          : 'Your team’s data is downloaded again. No saved edit was lost.'}
      </Text>
      <Button isCompact variant="secondary" label="Got it" onPress={dismissNotice} />
    </Card>
  );
}
