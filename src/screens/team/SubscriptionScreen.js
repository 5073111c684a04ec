import { TIERS } from '@outlap/domain/tiers';
import { useState } from 'react';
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
const DOWNGRADE_NOTE = 'Nothing is deleted, but you can’t add more than this plan includes.';

function getNextTier(tier) {
  return TIERS[TIERS.indexOf(tier) + 1] ?? tier;
}

export function SubscriptionScreen() {
  const { askConfirmation } = useDialogs();
  const { showToast } = useAdapters();
  const isOwner = usePermission('team:own');
  const [owner] = useRecordsWhere('member', 'role', 'owner');
  const { tier, purchaseTier, restoreTier } = useBilling();
  const [chosenTier, setChosenTier] = useState();
  const selectedTier = chosenTier ?? getNextTier(tier);
  const isUpgrade = TIERS.indexOf(selectedTier) > TIERS.indexOf(tier);
  const orderLabel = `${isUpgrade ? 'Upgrade' : 'Change'} to ${TIER_LABELS[selectedTier]}`;

  const [submitOrder, isOrdering] = useAction(async (sendOrder) => {
    const orderedTier = await sendOrder();
    setChosenTier(orderedTier);
    showToast(`Your team is on ${TIER_LABELS[orderedTier]}`);
  });

  async function confirmOrder() {
    const isConfirmed = await askConfirmation({
      title: `${orderLabel}?`,
      message: isUpgrade ? INVOICE_NOTE : DOWNGRADE_NOTE,
      confirmLabel: 'Place order',
    });
    return isConfirmed && submitOrder(() => purchaseTier(selectedTier));
  }

  const canOrder = isOwner && tier !== undefined && selectedTier !== tier;
  return (
    <Screen
      title="Subscription"
      footer={
        canOrder && (
          <Button isFlexible label={orderLabel} isLoading={isOrdering} onPress={confirmOrder} />
        )
      }
    >
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          {!isOwner && (
            <Notice message={`Only the owner can change the plan. Ask ${owner?.displayName}.`} />
          )}
          <SectionLabel icon="speedometer-outline" label="Usage" />
          {tier && <UsageCard tier={tier} />}
          <SectionLabel icon="ribbon-outline" label="Plans" />
          {TIERS.map((cardTier) => (
            <TierCard
              key={cardTier}
              tier={cardTier}
              isCurrent={cardTier === tier}
              isSelected={isOwner && cardTier === selectedTier}
              onSelect={isOwner ? () => setChosenTier(cardTier) : undefined}
            />
          ))}
          <Text variant="secondary" color="textMuted" align="center">
            {INVOICE_NOTE}
          </Text>
          {isOwner && (
            <Button
              variant="link"
              label="Restore my last order"
              onPress={() => submitOrder(restoreTier)}
            />
          )}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
