import { NETWORK_LABELS } from '@outlap/domain/networks';
import { useState } from 'react';
import { UNAVAILABLE_CHOICE_HINTS } from '../../config/messages/networks';
import { formatCount } from '../../utils/format';
import { Button, CheckRow, Column, Icon, ListRow, Notice, Sheet } from '../common';

const NO_PAGE_MESSAGE =
  'Facebook shared no Page. Link again with a profile that manages the team’s Page, and include that Page.';

function ChoiceRow({ choice, isChecked, onSelect }) {
  const { displayName, handle, unavailableReason } = choice;
  return unavailableReason ? (
    <ListRow
      accessible
      aria-disabled
      title={displayName}
      titleColor="textMuted"
      subtitle={UNAVAILABLE_CHOICE_HINTS[unavailableReason]}
      leading={<Icon name="ban-outline" size={24} color="textMuted" />}
    />
  ) : (
    <CheckRow
      role="radio"
      title={displayName}
      subtitle={handle && `@${handle}`}
      isChecked={isChecked}
      onChange={onSelect}
    />
  );
}

function describeReplacement(account, waitingPosts) {
  const sponsoredCount = waitingPosts.filter((post) => post.needsApproval).length;
  const otherCount = waitingPosts.length - sponsoredCount;
  return [
    `This replaces ${account.displayName}.`,
    sponsoredCount > 0 &&
      `${formatCount(sponsoredCount, 'sponsored post')} will need approval for the new account.`,
    otherCount > 0 && `${formatCount(otherCount, 'post')} without a sponsor will go to it.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Lists the accounts of `link`. `account` is the one that the team has linked now, if any. */
export function AccountChoiceSheet({ link, account, waitingPosts, isBusy, onChoose, onClose }) {
  const availableIds = link.choices
    .filter((choice) => !choice.unavailableReason)
    .map((choice) => choice.remoteId);
  const [remoteId, setRemoteId] = useState(
    availableIds.includes(account?.remoteId) ? account.remoteId : availableIds[0],
  );
  const footer = remoteId ? (
    <Button isFlexible label="Link account" isLoading={isBusy} onPress={() => onChoose(remoteId)} />
  ) : (
    <Button isFlexible label="OK" variant="secondary" onPress={onClose} />
  );

  return (
    <Sheet isOpen title={`Link ${NETWORK_LABELS[link.network]}`} footer={footer} onClose={onClose}>
      {link.choices.length === 0 ? (
        <Notice tone="warning" message={NO_PAGE_MESSAGE} />
      ) : (
        <Column role="radiogroup" aria-label="Account">
          {link.choices.map((choice) => (
            <ChoiceRow
              key={choice.remoteId}
              choice={choice}
              isChecked={choice.remoteId === remoteId}
              onSelect={() => setRemoteId(choice.remoteId)}
            />
          ))}
        </Column>
      )}
      {account && remoteId && remoteId !== account.remoteId ? (
        <Notice tone="warning" message={describeReplacement(account, waitingPosts)} />
      ) : null}
    </Sheet>
  );
}
