import { TIERS } from '@outlap/domain/tiers';
import {
  Button,
  FirstSyncGate,
  Notice,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
} from '../../components/common';
import { TierCard } from '../../components/team/TierCard';
import { UsageCard } from '../../components/team/UsageCard';
import { TIER_LABELS } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useBilling } from '../../hooks/useBilling';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useMember';
import { useRecordsWhere } from '../../hooks/useRecords';

const INVOICE_NOTE =
  'No payment is taken in the app. Your order goes to whoever runs your Outlap server, and they invoice you.';
const DOWNGRADE_NOTE = 'Nothing is deleted. You only can’t add more than the plan includes.';

export function SubscriptionScreen() {
  const { askConfirmation } = useDialogs();
  const { showToast } = useAdapters();
  const isOwner = usePermission('team:own');
  const [owner] = useRecordsWhere('member', 'role', 'owner');
  const { tier, purchaseTier, restoreTier } = useBilling();
  const isUpgrade = (otherTier) => TIERS.indexOf(otherTier) > TIERS.indexOf(tier);
  const getOrderLabel = (otherTier) =>
    `${isUpgrade(otherTier) ? 'Upgrade' : 'Change'} to ${TIER_LABELS[otherTier]}`;

  const [placeOrder, isOrdering] = useAction(async (sendOrder) => {
    showToast(`Your team is on ${TIER_LABELS[await sendOrder()]}`);
  });

  async function requestTier(otherTier) {
    const isConfirmed = await askConfirmation({
      title: `${getOrderLabel(otherTier)}?`,
      message: isUpgrade(otherTier) ? INVOICE_NOTE : DOWNGRADE_NOTE,
      confirmLabel: 'Place order',
    });
    return isConfirmed && placeOrder(() => purchaseTier(otherTier));
  }

  return (
    <Screen title="Subscription">
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          {!isOwner && (
            <Notice message={`Only the owner can change the plan. Ask ${owner?.displayName}.`} />
          )}
          <SectionLabel icon="speedometer-outline" label="Usage" />
          {tier && <UsageCard tier={tier} />}
          <SectionLabel icon="ribbon-outline" label="Plans" />
          {TIERS.map((cardTier) => (
            <TierCard key={cardTier} tier={cardTier} isCurrent={cardTier === tier}>
              {isOwner && cardTier !== tier && (
                <Button
                  variant={isUpgrade(cardTier) ? 'primary' : 'secondary'}
                  label={getOrderLabel(cardTier)}
                  isLoading={isOrdering}
                  onPress={() => requestTier(cardTier)}
                />
              )}
            </TierCard>
          ))}
          <Text variant="secondary" color="textMuted" align="center">
            {INVOICE_NOTE}
          </Text>
          {isOwner && (
            <Button
              variant="link"
              label="Restore my last order"
              onPress={() => placeOrder(restoreTier)}
            />
          )}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
