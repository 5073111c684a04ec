import { getNetworkOptions, listNotices } from '@outlap/domain/networks';
import { Linking } from 'react-native';
import { Column, Text } from '../../common';

/** Splits `text` at its links, each of whose labels occurs in it. */
function renderLinkedText(text, [link, ...otherLinks]) {
  if (!link) {
    return text;
  }
  const [before, after] = text.split(link.label);
  return (
    <>
      {before}
      <Text
        role="link"
        variant="secondaryStrong"
        color="primary"
        onPress={() => Linking.openURL(link.url)}
      >
        {link.label}
      </Text>
      {renderLinkedText(after, otherLinks)}
    </>
  );
}

/** The wording that the chosen networks require above the submit button. */
export function NetworkNotices({ post }) {
  const notices = post.networks.flatMap((network) =>
    listNotices(network, getNetworkOptions(post.networkOptions, network), post.media?.kind),
  );
  return (
    <Column gap="sm">
      {notices.map(({ text, links }) => (
        <Text key={text} variant="secondary" color="textMuted">
          {renderLinkedText(text, links)}
        </Text>
      ))}
    </Column>
  );
}
