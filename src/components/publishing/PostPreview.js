import {
  composeCaption,
  getDisclosureLabel,
  getNetworkOptions,
  NETWORK_LABELS,
} from '@outlap/domain/networks';
import { useState } from 'react';
import { useSocialAccounts } from '../../hooks/useSocialAccounts';
import { SPACING } from '../../theme';
import { joinParts } from '../../utils/format';
import { listOptionFacts, listRenditionFacts } from '../../utils/postFormat';
import { Card, Column, Row, Text } from '../common';
import { NetworkTabs } from './NetworkTabs';

const TAG_PATTERN = /([#@][^\s#@,!?]*[^\s#@.,!?])/;
const BODY_STYLE = { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: 14 };

/** Returns `[network, setNetwork]`. It falls back to the first of `networks`. */
export function useSelectedNetwork(networks) {
  const [network, setNetwork] = useState();
  return [networks.includes(network) ? network : networks[0], setNetwork];
}

function Caption({ text }) {
  // Splitting on a capturing group puts the tags at the odd indexes.
  return (
    <Text selectable>
      {text.split(TAG_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="bodyStrong" color="primary">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function NetworkText({ post, network }) {
  const account = useSocialAccounts()[network];
  const options = getNetworkOptions(post.networkOptions, network);
  const caption = composeCaption(network, post.caption, options);
  const facts = [
    NETWORK_LABELS[network],
    account?.displayName,
    getDisclosureLabel(network, options),
    ...(post.media ? listRenditionFacts(network, post.media, options) : []),
    ...listOptionFacts(network, options, post.media?.kind),
  ];
  return (
    <Column gap="xs">
      {options.title ? <Text variant="cardTitle">{options.title}</Text> : null}
      {caption ? <Caption text={caption} /> : <Text color="textMuted">No caption</Text>}
      <Text variant="secondary" color="textMuted">
        {joinParts(...facts)}
      </Text>
    </Column>
  );
}

/** A post as `network` receives it: its `media`, its text and every choice that was made for it. */
export function PostPreview({
  post,
  network,
  networks = post.networks,
  flaggedNetworks,
  onSelectNetwork,
  media,
  accessory,
  children,
}) {
  return (
    <Card isFlush>
      {media}
      <Column gap="md" style={BODY_STYLE}>
        <Column gap="xs">
          <Row justify="space-between" isWrapping gap="xs">
            <NetworkTabs
              networks={networks}
              value={network}
              flaggedNetworks={flaggedNetworks}
              onChange={onSelectNetwork}
            />
            {accessory}
          </Row>
          {network ? (
            <NetworkText post={post} network={network} />
          ) : (
            <Caption text={post.caption} />
          )}
        </Column>
        {children}
      </Column>
    </Card>
  );
}
