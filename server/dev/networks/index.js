// Strict fakes of the four networks. https://HOST/PATH is served at PUBLIC_URL/dev/networks/HOST/PATH.
import { NETWORKS } from '@outlap/domain/networks';
import express, { Router } from 'express';
import { createControlRouter } from './control.js';
import { createFacebookFake } from './facebook.js';
import { createMetaLoginFake } from './graph.js';
import { createInstagramFake } from './instagram.js';
import { renderPostsPage } from './pages.js';
import { createState, FAKE_APP } from './state.js';
import { createTikTokLoginFake } from './tiktok-login.js';
import { createTikTokFake } from './tiktok.js';
import { createYouTubeFake } from './youtube.js';

const BASE_PATH = '/dev/networks';
const MAX_REQUEST_BYTES = 320e6;
// The app itself, Expo Go, and the browser preview on this machine or its local network.
const RETURN_URL_PATTERN = /^(outlap:\/\/|exp:\/\/|http:\/\/(localhost|[\d.]+)(:\d+)?\/)/;

const FAKE_FACTORIES = [
  createYouTubeFake,
  createMetaLoginFake,
  createInstagramFake,
  createFacebookFake,
  createTikTokLoginFake,
  createTikTokFake,
];

/** The browser preview links in a popup, which these headers would cut off from its opener. */
function allowPopup(_request, response, next) {
  response.removeHeader('Cross-Origin-Opener-Policy');
  response.removeHeader('Content-Security-Policy');
  next();
}

/** Answers the links to posts and profiles. */
function createSiteHandler(state) {
  return (request, response) => {
    const url = state.publicUrl + request.originalUrl;
    const posts = state.posts.filter((post) => post.url === url || url.includes(post.accountId));
    response.send(renderPostsPage(request.params.hostname, posts));
  };
}

/** The settings replace every origin and credential, whatever the environment holds. */
export function createNetworkStandIns({ publicUrl, clock = Date }) {
  const getOrigin = (hostname) => `${publicUrl}${BASE_PATH}/${hostname}`;
  const state = createState({ clock, publicUrl, getOrigin });

  const fakeRouter = Router()
    .use('/control', createControlRouter(state))
    .use(express.raw({ type: () => true, limit: MAX_REQUEST_BYTES }))
    .use(FAKE_FACTORIES.map((createFake) => createFake(state)))
    .get('/www.:hostname/*path', createSiteHandler(state));

  const networkSettings = {
    apps: Object.fromEntries(NETWORKS.map((network) => [network, FAKE_APP])),
    getOrigin,
    isMediaUrlPublic: true,
    returnUrlPattern: RETURN_URL_PATTERN,
    pollDelayMs: { min: 100, max: 1000 },
  };
  const router = Router().use([BASE_PATH, '/oauth'], allowPopup).use(BASE_PATH, fakeRouter);
  return { overrides: { networkSettings }, router };
}
