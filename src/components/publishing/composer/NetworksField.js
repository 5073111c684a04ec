import { NETWORK_LABELS, NETWORKS } from '@outlap/domain/networks';
import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../../hooks/useMember';
import { Chip, Column, Field, Notice, Row } from '../../common';

const CELL_STYLE = { flexBasis: '40%', flexGrow: 1 };
// For a member who can link accounts, by refusal code.
const LINK_PROMPTS = {
  not_linked: (name) => `No ${name} account is linked. Link one now.`,
  link_revoked: (name) => `${name} has ended the link. Link it again now.`,
};

/** Shows at once what a chosen network refuses about the account or the media. */
export function NetworksField({ networks, problems, error, onToggle }) {
  const navigation = useNavigation();
  const canLinkAccounts = usePermission('team:manage');
  const openAccounts = () => navigation.navigate('SocialAccounts');
  const refusals = problems.filter(
    ({ network, field }) => network && ['account', 'media'].includes(field),
  );

  return (
    <Field label="Networks" error={error}>
      <Row isWrapping style={{ rowGap: 0 }}>
        {NETWORKS.map((network) => (
          <Column key={network} style={CELL_STYLE}>
            <Chip
              role="checkbox"
              icon={`logo-${network}`}
              label={NETWORK_LABELS[network]}
              isSelected={networks.includes(network)}
              onPress={() => onToggle(network)}
            />
          </Column>
        ))}
      </Row>
      {refusals.map(({ network, code, message }) =>
        canLinkAccounts && LINK_PROMPTS[code] ? (
          <Notice
            key={message}
            tone="danger"
            message={LINK_PROMPTS[code](NETWORK_LABELS[network])}
            onPress={openAccounts}
          />
        ) : (
          <Notice key={message} tone="danger" message={message} />
        ),
      )}
    </Field>
  );
}
