import {
  FIT_LABELS,
  FRAMING_LABELS,
  getRenditionSpec,
  listPrivacyChoices,
} from '@outlap/domain/networks';
import {
  CheckRow,
  ChipGroup,
  Column,
  Field,
  SelectField,
  SwitchRow,
  TextField,
} from '../../common';

const createOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const KIDS_OPTIONS = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
];
const MODE_OPTIONS = createOptions({ direct: 'Post directly', inbox: 'Send to inbox' });
const TIKTOK_INTERACTIONS = [
  { name: 'allowsComments', title: 'Allow comments', capability: 'isCommentDisabled' },
  { name: 'allowsDuet', title: 'Allow Duet', capability: 'isDuetDisabled', isVideoOnly: true },
  {
    name: 'allowsStitch',
    title: 'Allow Stitch',
    capability: 'isStitchDisabled',
    isVideoOnly: true,
  },
];

function ChoiceField({ label, error, hint, ...groupProps }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <ChipGroup label={label} {...groupProps} />
    </Field>
  );
}

function SwitchField({ error, ...rowProps }) {
  return (
    <Field error={error}>
      <SwitchRow {...rowProps} />
    </Field>
  );
}

function CheckField({ value, onChange, title, subtitle, disabled }) {
  return <CheckRow isChecked={value && !disabled} {...{ onChange, title, subtitle, disabled }} />;
}

function YouTubeFields({ options, getFieldProps }) {
  const privacyChoices = listPrivacyChoices('youtube', options);
  return (
    <>
      <TextField label="Title" maxLength={200} {...getFieldProps('title')} />
      <ChoiceField label="Visibility" options={privacyChoices} {...getFieldProps('privacy')} />
      <ChoiceField
        label="Made for kids"
        options={KIDS_OPTIONS}
        {...getFieldProps('isMadeForKids')}
      />
      <SwitchField title="Paid promotion" {...getFieldProps('isPaidPartnership')} />
    </>
  );
}

function InstagramFields({ options, getFieldProps }) {
  return (
    <>
      <SwitchField title="Paid partnership" {...getFieldProps('isPaidPartnership')} />
      {options.isPaidPartnership && (
        <TextField
          label="Sponsor’s username"
          placeholder="Optional"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={60}
          {...getFieldProps('sponsorHandle')}
        />
      )}
    </>
  );
}

function FacebookFields({ options, getFieldProps }) {
  return (
    <>
      <SwitchField title="Paid partnership" {...getFieldProps('isPaidPartnership')} />
      {options.isPaidPartnership && (
        <>
          <TextField
            label="Disclosure line"
            hint="Added to the end of the caption."
            maxLength={200}
            {...getFieldProps('disclosureText')}
          />
          <TextField
            label="Sponsor’s Page ID"
            placeholder="Optional"
            keyboardType="number-pad"
            maxLength={60}
            {...getFieldProps('sponsorPageId')}
          />
        </>
      )}
    </>
  );
}

// TikTok prescribes these controls, their wording, and that none starts selected.
function TikTokDirectFields({ options, account, mediaKind, getFieldProps }) {
  const privacyChoices = listPrivacyChoices('tiktok', options, account);
  const interactions = TIKTOK_INTERACTIONS.filter(
    ({ isVideoOnly }) => !isVideoOnly || mediaKind !== 'image',
  );
  return (
    <>
      <SelectField
        label="Who can see this post"
        options={privacyChoices.filter((choice) => !choice.isDisabled)}
        hint={privacyChoices.find((choice) => choice.isDisabled)?.hint}
        emptyMessage="Link a TikTok account to see its audiences."
        {...getFieldProps('privacy')}
      />
      <Column>
        {interactions.map(({ name, title, capability }) => {
          const isDisabled = Boolean(account?.capabilities[capability]);
          const subtitle = isDisabled ? 'Turned off for this account' : undefined;
          return (
            <CheckField
              key={name}
              {...{ title, subtitle }}
              disabled={isDisabled}
              {...getFieldProps(name)}
            />
          );
        })}
      </Column>
      <SwitchField title="Disclose commercial content" {...getFieldProps('isCommercial')} />
      {options.isCommercial && (
        <Column>
          <CheckField
            title="Your brand"
            subtitle="You promote yourself or your own business"
            {...getFieldProps('isOwnBrand')}
          />
          <CheckField
            title="Branded content"
            subtitle="You promote another brand or a third party"
            {...getFieldProps('isBrandedContent')}
          />
        </Column>
      )}
    </>
  );
}

function TikTokFields(props) {
  return (
    <>
      <ChoiceField label="Delivery" options={MODE_OPTIONS} {...props.getFieldProps('mode')} />
      {props.options.mode === 'direct' && <TikTokDirectFields {...props} />}
    </>
  );
}

const FIELDS_BY_NETWORK = {
  youtube: YouTubeFields,
  instagram: InstagramFields,
  facebook: FacebookFields,
  tiktok: TikTokFields,
};

/** The framing and the choices of one network. `getError(name)` returns an option's problem. */
export function NetworkOptionFields({ network, options, account, media, getError, onChange }) {
  const NetworkFields = FIELDS_BY_NETWORK[network];
  const isReframed = Boolean(media) && getRenditionSpec(network, media, options).fit !== 'none';
  const getFieldProps = (name) => ({
    value: options[name],
    error: getError(name),
    onChange: (value) => onChange({ ...options, [name]: value }),
  });

  return (
    <Column gap="md">
      <ChoiceField
        label="Framing"
        options={createOptions(FRAMING_LABELS)}
        {...getFieldProps('framing')}
      />
      {isReframed && (
        <ChoiceField label="Fit" options={createOptions(FIT_LABELS)} {...getFieldProps('fit')} />
      )}
      <NetworkFields
        options={options}
        account={account}
        mediaKind={media?.kind}
        getFieldProps={getFieldProps}
      />
    </Column>
  );
}
