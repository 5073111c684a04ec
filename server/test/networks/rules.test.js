import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  getDisclosureLabel,
  getNetworkOptions,
  getRenditionSpec,
  LIMITS,
  listNotices,
  listPrivacyChoices,
  listRefusals,
  networkOptionsSchema,
} from '@outlap/domain/networks';
import fc from 'fast-check';

const VIDEO = { kind: 'video', width: 1920, height: 1080, durationSec: 22 };
const PHOTO = { kind: 'image', width: 3024, height: 4032 };
const ACCOUNT = {
  status: 'linked',
  capabilities: { privacyLevels: ['PUBLIC_TO_EVERYONE', 'SELF_ONLY'] },
};
const VALID_OPTIONS = {
  youtube: { title: 'Pole lap', privacy: 'public', isMadeForKids: false },
  tiktok: { privacy: 'PUBLIC_TO_EVERYONE' },
};
const BRANDED = { isCommercial: true, isBrandedContent: true };

const createOptions = (network, options) =>
  getNetworkOptions({ [network]: { ...VALID_OPTIONS[network], ...options } }, network);
const withCapabilities = (capabilities) => ({ account: { ...ACCOUNT, capabilities } });

describe('refusals', () => {
  // [network, description, what differs from a valid post, expected codes]
  const CASES = [
    ['youtube', 'a valid post', {}, []],
    ['instagram', 'a valid post', {}, []],
    ['facebook', 'a valid post', {}, []],
    ['tiktok', 'a valid post', {}, []],
    ['youtube', 'no account', { account: undefined }, ['not_linked']],
    ['facebook', 'an ended link', { account: { status: 'relink_required' } }, ['link_revoked']],
    ['youtube', 'an image', { media: PHOTO }, ['media_kind']],
    [
      'youtube',
      'an image and open choices',
      { media: PHOTO, options: { privacy: null } },
      ['media_kind'],
    ],
    ['facebook', 'audio', { media: { kind: 'audio' } }, ['media_kind']],
    ['youtube', '16 minutes', { media: { ...VIDEO, durationSec: 960 } }, ['video_too_long']],
    [
      'tiktok',
      "more than the account's length",
      withCapabilities({ maxVideoDurationSec: 20 }),
      ['video_too_long'],
    ],
    ['instagram', '2.9 seconds', { media: { ...VIDEO, durationSec: 2.9 } }, ['video_too_short']],
    [
      'youtube',
      'open choices',
      { options: { title: ' ', privacy: null, isMadeForKids: null } },
      ['title_required', 'privacy_required', 'audience_required'],
    ],
    ['youtube', 'a title of 101', { options: { title: 'a'.repeat(101) } }, ['title_too_long']],
    ['youtube', 'an angle bracket', { caption: 'We <3 rain' }, ['angle_brackets']],
    ['youtube', '5,100 bytes', { caption: '速'.repeat(1700) }, ['caption_too_long']],
    ['instagram', '30 hashtags', { caption: '#gt4 '.repeat(30) }, []],
    ['instagram', '31 hashtags', { caption: '#耐久'.repeat(31) }, ['too_many_hashtags']],
    ['instagram', '21 mentions', { caption: '@crew '.repeat(21) }, ['too_many_mentions']],
    ['instagram', '21 email addresses', { caption: 'a@b.example '.repeat(21) }, []],
    [
      'instagram',
      'a malformed handle',
      { options: { isPaidPartnership: true, sponsorHandle: 'a)b' } },
      ['sponsor_invalid'],
    ],
    ['youtube', 'an undisclosed sponsor', { isSponsored: true }, ['disclosure_required']],
    [
      'facebook',
      'a partnership that nothing shows',
      { options: { isPaidPartnership: true } },
      ['disclosure_required'],
    ],
    [
      'facebook',
      'a disclosure line past the limit',
      { caption: 'a'.repeat(2198), options: { isPaidPartnership: true, disclosureText: 'Ad' } },
      ['caption_too_long'],
    ],
    ['tiktok', 'no audience', { options: { privacy: null } }, ['privacy_required']],
    [
      'tiktok',
      'an audience not on offer',
      { options: { privacy: 'FOLLOWER_OF_CREATOR' } },
      ['privacy_unavailable'],
    ],
    [
      'tiktok',
      'private branded content',
      { options: { ...BRANDED, privacy: 'SELF_ONLY' } },
      ['branded_content_private'],
    ],
    [
      'tiktok',
      'an open disclosure',
      { options: { isCommercial: true } },
      ['disclosure_incomplete'],
    ],
    ['tiktok', 'an undisclosed sponsor', { isSponsored: true }, ['disclosure_required']],
    ['tiktok', 'an inbox draft without choices', { options: { mode: 'inbox', privacy: null } }, []],
    [
      'tiktok',
      'an inbox-only link',
      withCapabilities({ canPostDirectly: false }),
      ['mode_unavailable'],
    ],
    [
      'tiktok',
      'a banned account',
      withCapabilities({ blockCode: 'account_restricted' }),
      ['account_restricted'],
    ],
  ];

  for (const [network, description, { options, ...changes }, expectedCodes] of CASES) {
    test(`${network} with ${description} gives [${expectedCodes}]`, () => {
      const post = { network, caption: 'P1', media: VIDEO, account: ACCOUNT, ...changes };

      const refusals = listRefusals({ ...post, options: createOptions(network, options) });

      assert.deepEqual(
        refusals.map(({ code }) => code),
        expectedCodes,
      );
    });
  }
});

describe('renditions', () => {
  // [network, media, options, expected width, height and fit]
  const CASES = [
    ['youtube', { ...VIDEO, width: 3840, height: 2160 }, {}, [3840, 2160, 'none']],
    ['instagram', { ...VIDEO, width: 3840, height: 2160 }, {}, [1920, 1080, 'none']],
    ['instagram', VIDEO, { framing: 'portrait', fit: 'crop' }, [1080, 1920, 'crop']],
    ['instagram', PHOTO, {}, [1080, 1350, 'pad']],
    ['facebook', { ...VIDEO, width: 2560 }, {}, [1920, 1080, 'pad']],
    ['facebook', PHOTO, { framing: 'square' }, [1080, 1080, 'pad']],
    ['tiktok', { ...VIDEO, width: 320, height: 180 }, {}, [640, 360, 'none']],
    ['tiktok', PHOTO, {}, [1080, 1440, 'none']],
  ];

  for (const [network, media, options, expected] of CASES) {
    test(`a ${media.width}x${media.height} ${media.kind} for ${network} is ${expected}`, () => {
      const { width, height, fit } = getRenditionSpec(
        network,
        media,
        createOptions(network, options),
      );

      assert.deepEqual([width, height, fit], expected);
    });
  }

  test('only TikTok gets no logo', () => {
    const hasLogo = (network) => getRenditionSpec(network, VIDEO, createOptions(network)).hasLogo;

    assert.deepEqual([hasLogo('instagram'), hasLogo('tiktok')], [true, false]);
  });

  test("any source gives an even size within the network's limits", () => {
    const side = fc.integer({ min: 64, max: 8192 });
    const input = fc.record({
      network: fc.constantFrom('instagram', 'facebook', 'tiktok'),
      media: fc.record({ kind: fc.constantFrom('video', 'image'), width: side, height: side }),
      framing: fc.constantFrom('original', 'portrait', 'square'),
    });
    const property = fc.property(input, ({ network, media, framing }) => {
      const { width, height } = getRenditionSpec(network, media, { framing, fit: 'pad' });
      const limits = LIMITS[network][media.kind];
      const violations = [
        width % 2 !== 0 || height % 2 !== 0,
        width / height < limits.minRatio || width / height > limits.maxRatio,
        width > limits.maxWidth || Math.max(width, height) > limits.maxLongSide,
        Math.min(width, height) < limits.minShortSide ||
          Math.min(width, height) > limits.maxShortSide,
      ];
      assert.deepEqual(violations, [false, false, false, false], `${width}x${height}`);
    });

    fc.assert(property, { seed: 27, numRuns: 3000 });
  });
});

describe('choices and disclosure', () => {
  test('parsing options twice changes nothing', () => {
    const options = networkOptionsSchema.parse({ youtube: { title: ' Pole ' }, tiktok: {} });

    assert.deepEqual(networkOptionsSchema.parse(options), options);
  });

  test('branded content disables "Only me" on TikTok', () => {
    const choices = listPrivacyChoices('tiktok', createOptions('tiktok', BRANDED), ACCOUNT);

    assert.deepEqual(
      choices.map(({ isDisabled }) => isDisabled),
      [false, true],
    );
  });

  test("TikTok's brand choices count only while the toggle is on", () => {
    const options = createOptions('tiktok', { isBrandedContent: true });

    assert.equal(getDisclosureLabel('tiktok', options), null);
  });

  test("branded content shows TikTok's prescribed label and consent", () => {
    const texts = listNotices('tiktok', createOptions('tiktok', BRANDED), 'video').map(
      (notice) => notice.text,
    );

    assert.equal(texts[1], "Your video will be labeled as 'Paid partnership'");
    assert.equal(
      texts.at(-1),
      "By posting, you agree to TikTok's Branded Content Policy and Music Usage Confirmation",
    );
  });
});
