# Generated from src/**/openapi.yaml by `npm run generate:api`. Do not edit.
openapi: 3.1.0
info:
  title: Outlap API
  version: 1.2.0
  description: An operation needs a bearer token unless its `security` is empty, and the caller's role
    must hold the permission that its `x-permission` names. The team is always the token's team.
security:
  - bearerAuth: []
paths:
  /account:
    get:
      operationId: getAccount
      summary: Get the caller's account and its teams.
      x-permission: account:use
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Error"
  /memberships:
    post:
      operationId: addMembership
      summary: Create a further team or join one, and sign in to it.
      x-permission: account:use
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewMembership"
      responses:
        "201":
          description: The tokens of that membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Credentials"
        default:
          $ref: "#/components/responses/Error"
  /memberships/{id}/sign-in:
    post:
      operationId: switchMembership
      summary: Sign in to another of the account's teams.
      x-permission: account:use
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The tokens of that membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Credentials"
        default:
          $ref: "#/components/responses/Error"
  /team/departure:
    post:
      operationId: leaveTeam
      summary: Leave the team. Its owner must first transfer ownership.
      x-permission: account:use
      responses:
        "200":
          description: How the device continues.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Continuation"
        default:
          $ref: "#/components/responses/Error"
  /auth/membership:
    post:
      operationId: addFirstMembership
      summary: Create or join a team with the `accountToken` of an account that has none.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/components/schemas/NewMembership"
                - $ref: "#/components/schemas/AccountProof"
      responses:
        "201":
          description: The tokens of that membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Credentials"
        default:
          $ref: "#/components/responses/Error"
  /analyses/season-comparison:
    post:
      operationId: getSeasonComparison
      summary: Compare the best laps of sessions on one layout with that of the first session.
      description: Refused with `tier_limit` on the free tier, and with `different_track` when a session
        has no valid lap on the layout.
      x-permission: track:read
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - sessionIds
              properties:
                sessionIds:
                  type: array
                  minItems: 2
                  maxItems: 50
                  uniqueItems: true
                  items:
                    type: string
                    format: uuid
      responses:
        "200":
          description: One entry per session, in the order of `sessionIds`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SeasonComparison"
        default:
          $ref: "#/components/responses/Error"
  /analyses/{id}/retry:
    post:
      operationId: retrySummary
      summary: Ask the language model again for a session's failed summary.
      x-permission: track:write
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The `analysis` record is pending again, or had not failed.
        default:
          $ref: "#/components/responses/Error"
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account, and either create a team or join one by invite code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - password
                - displayName
              properties:
                email:
                  type: string
                password:
                  type: string
                displayName:
                  type: string
                teamName:
                  type: string
                inviteCode:
                  type: string
      responses:
        "201":
          description: The device is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Credentials"
        default:
          $ref: "#/components/responses/Error"
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with email and password.
      description: An account without a team gets 403 `no_team`, with `error.details.accountToken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - password
              properties:
                email:
                  type: string
                password:
                  type: string
                preferredMemberId:
                  $ref: "#/components/schemas/Id"
                  description: The membership to sign in to, if it is one of the account's.
      responses:
        "200":
          description: The device is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Credentials"
        default:
          $ref: "#/components/responses/Error"
  /auth/refresh:
    post:
      operationId: refreshSignIn
      summary: Exchange a refresh token for new tokens.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - refreshToken
              properties:
                refreshToken:
                  type: string
                  maxLength: 200
      responses:
        "200":
          description: The device is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Credentials"
        default:
          $ref: "#/components/responses/Error"
  /auth/logout:
    post:
      operationId: signOut
      summary: End this device's sign-in.
      x-permission: account:use
      responses:
        "204":
          description: The tokens are no longer valid.
        default:
          $ref: "#/components/responses/Error"
  /auth/password:
    put:
      operationId: changePassword
      summary: Set a new password, and end the account's other sign-ins.
      x-permission: account:use
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - newPassword
              properties:
                currentPassword:
                  type: string
                  description: Required when the account has one.
                newPassword:
                  type: string
      responses:
        "204":
          description: The password is changed.
        default:
          $ref: "#/components/responses/Error"
  /auth/password-reset/code:
    post:
      operationId: requestPasswordReset
      summary: Email a reset code. The response is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
              properties:
                email:
                  type: string
      responses:
        "204":
          description: The request is accepted.
        default:
          $ref: "#/components/responses/Error"
  /auth/password-reset:
    post:
      operationId: resetPassword
      summary: Set a new password with an emailed code, end every sign-in, and sign this device in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - code
                - newPassword
              properties:
                email:
                  type: string
                code:
                  type: string
                newPassword:
                  type: string
                preferredMemberId:
                  $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The device is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Credentials"
        default:
          $ref: "#/components/responses/Error"
  /billing/tier:
    get:
      operationId: getTier
      summary: Get the team's tier.
      x-permission: team:read
      responses:
        "200":
          description: The team's tier.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TierSelection"
        default:
          $ref: "#/components/responses/Error"
  /billing/purchase:
    post:
      operationId: purchaseTier
      summary: Record an order for the operator to invoice, and apply its tier.
      x-permission: team:own
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TierSelection"
      responses:
        "200":
          description: The team's tier.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TierSelection"
        default:
          $ref: "#/components/responses/Error"
  /billing/restore:
    post:
      operationId: restoreTier
      summary: Apply the tier of the team's latest order again.
      x-permission: team:own
      responses:
        "200":
          description: The team's tier.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TierSelection"
        default:
          $ref: "#/components/responses/Error"
  /files/{token}/{fileName}:
    get:
      operationId: getFile
      summary: Download a stored file through a signed, expiring path. Supports range requests.
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
        - name: fileName
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The file.
        "206":
          description: The requested range.
        "304":
          description: The cached copy is current.
        default:
          $ref: "#/components/responses/Error"
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database.
      security: []
      responses:
        "200":
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                    const: ok
        default:
          $ref: "#/components/responses/Error"
  /media/limits:
    get:
      operationId: getMediaLimits
      summary: Get the file size limit and the team's use of its storage quota.
      x-permission: media:read
      responses:
        "200":
          description: The limits. `quotaBytes` is null on an unlimited tier.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaLimits"
        default:
          $ref: "#/components/responses/Error"
  /media/upload-url:
    post:
      operationId: beginMediaUpload
      summary: Start or resume the upload of one file of a mediaAsset.
      description: A file over the limit gives 413, and one over the quota gives 403 `tier_limit`.
      x-permission: media:write
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - assetId
                - fileName
                - sizeBytes
              properties:
                assetId:
                  $ref: "#/components/schemas/Id"
                fileIndex:
                  type: integer
                  minimum: 0
                  description: The file's position in a joined asset. It is 0 when omitted.
                fileName:
                  type: string
                  maxLength: 255
                sizeBytes:
                  type: integer
                  minimum: 1
      responses:
        "200":
          description: The upload, with the offset to continue at.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Upload"
        default:
          $ref: "#/components/responses/Error"
  /media/urls:
    post:
      operationId: listMediaUrls
      summary: Get signed paths of the files of several assets.
      x-permission: media:read
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - assetIds
              properties:
                assetIds:
                  type: array
                  maxItems: 200
                  items:
                    $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: One entry for each asset that the team has.
          content:
            application/json:
              schema:
                type: object
                required:
                  - expiresAt
                  - assets
                properties:
                  expiresAt:
                    type: string
                    format: date-time
                  assets:
                    type: array
                    items:
                      $ref: "#/components/schemas/MediaUrls"
        default:
          $ref: "#/components/responses/Error"
  /media/logo:
    get:
      operationId: getLogo
      summary: Get the team's logo.
      x-permission: account:use
      responses:
        "200":
          description: Every field is null without a logo.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Logo"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: setLogo
      summary: Make a finished logo upload the team's logo.
      description: An unreadable picture gives 422 `invalid_logo`.
      x-permission: team:manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - id
              properties:
                id:
                  $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The team's watermarkSettings record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WatermarkSettings"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeLogo
      summary: Remove the team's logo. Existing outputs keep theirs.
      x-permission: team:manage
      responses:
        "200":
          description: The team's watermarkSettings record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WatermarkSettings"
        default:
          $ref: "#/components/responses/Error"
  /media/logo/upload-url:
    post:
      operationId: beginLogoUpload
      summary: Start or resume the upload of a logo of at most 20 MB, under an ID of the client.
      x-permission: team:manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - id
                - sizeBytes
              properties:
                id:
                  $ref: "#/components/schemas/Id"
                sizeBytes:
                  type: integer
                  minimum: 1
      responses:
        "200":
          description: The upload, with the offset to continue at.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Upload"
        default:
          $ref: "#/components/responses/Error"
  /media/{id}:
    get:
      operationId: getMediaAsset
      summary: Get an asset's state, with its latest output.
      x-permission: media:read
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The mediaAsset record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaAsset"
        default:
          $ref: "#/components/responses/Error"
  /media/{id}/levels:
    get:
      operationId: getMediaLevels
      summary: Get the level envelope of the original, from which silences are detected.
      description: Before the asset has a `source`, this gives 409 `media_not_ready`.
      x-permission: media:read
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The envelope never changes. It is empty without audio.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaLevels"
        default:
          $ref: "#/components/responses/Error"
  /media/{id}/process:
    post:
      operationId: processMediaAsset
      summary: End the asset's finished uploads, and process it from its original.
      description: Omitted options keep the asset's values. A joined asset stays `uploading` until its
        last file. Without any complete file, this gives 409 `upload_incomplete`.
      x-permission: media:write
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                requestId:
                  type: string
                  format: uuid
                  description: Repeating the asset's latest request ID changes nothing.
                watermark:
                  type: boolean
                trimSilence:
                  type: boolean
                split:
                  type: boolean
                silenceThresholdDb:
                  type: integer
                minSilenceMs:
                  type: integer
                keptSilenceTimesMs:
                  type: array
                  items:
                    type: integer
      responses:
        "200":
          description: The mediaAsset record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaAsset"
        default:
          $ref: "#/components/responses/Error"
  /media/{id}/cancel:
    post:
      operationId: cancelMediaProcessing
      summary: Stop processing. The asset keeps its original and its earlier output.
      x-permission: media:write
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The mediaAsset record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaAsset"
        default:
          $ref: "#/components/responses/Error"
  /networks:
    get:
      operationId: getNetworkAvailability
      summary: List the networks that the operator has configured.
      x-permission: team:read
      responses:
        "200":
          description: What this server can publish to.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NetworkAvailability"
        default:
          $ref: "#/components/responses/Error"
  /social-links:
    post:
      operationId: beginSocialLink
      summary: Begin linking an account. The link is valid for 30 minutes.
      x-permission: team:manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - network
                - returnUrl
              properties:
                network:
                  $ref: "#/components/schemas/SocialNetwork"
                returnUrl:
                  type: string
                  maxLength: 500
      responses:
        "201":
          description: The consent page to open in a browser.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SocialLink"
        default:
          $ref: "#/components/responses/Error"
  /oauth/{network}/callback:
    get:
      operationId: handleOAuthCallback
      summary: Receive the network's answer and send the browser back to the app.
      security: []
      parameters:
        - name: network
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/SocialNetwork"
        - name: state
          in: query
          schema:
            type: string
        - name: code
          in: query
          allowReserved: true
          schema:
            type: string
            maxLength: 2000
      responses:
        "302":
          description: To the link's returnUrl with a ticket or an error parameter.
        "410":
          description: The state names no link.
          content:
            text/plain:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /social-links/{id}/choices:
    post:
      operationId: listSocialLinkChoices
      summary: Redeem the ticket and list the accounts that were authorized.
      x-permission: team:manage
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - ticket
              properties:
                ticket:
                  type: string
                  maxLength: 4000
      responses:
        "200":
          description: The accounts to choose from.
          content:
            application/json:
              schema:
                type: object
                required:
                  - choices
                properties:
                  choices:
                    type: array
                    items:
                      $ref: "#/components/schemas/SocialLinkChoice"
        default:
          $ref: "#/components/responses/Error"
  /social-links/{id}/account:
    post:
      operationId: completeSocialLink
      summary: Link one of the choices. It replaces the team's account on that network.
      x-permission: team:manage
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - remoteId
              properties:
                remoteId:
                  type: string
                  maxLength: 200
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SocialAccount"
        default:
          $ref: "#/components/responses/Error"
  /social-accounts/{id}/refresh:
    post:
      operationId: refreshSocialAccount
      summary: Read the account's name and capabilities from its network again.
      x-permission: media:write
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SocialAccount"
        default:
          $ref: "#/components/responses/Error"
  /social-accounts/{id}:
    delete:
      operationId: unlinkSocialAccount
      summary: Delete the account and its tokens.
      x-permission: team:manage
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The account is unlinked.
        default:
          $ref: "#/components/responses/Error"
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      summary: List the iOS apps that may use this domain's passkeys.
      security: []
      responses:
        "200":
          description: The association file.
          content:
            application/json:
              schema:
                type: object
        default:
          $ref: "#/components/responses/Error"
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      summary: List the Android apps that may use this domain's passkeys.
      security: []
      responses:
        "200":
          description: The association file.
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/options:
    post:
      operationId: beginPasskeySignIn
      summary: Begin a passkey sign-in or, with `account`, a passkey sign-up.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                account:
                  type: object
                  required:
                    - email
                    - displayName
                  properties:
                    email:
                      type: string
                    displayName:
                      type: string
                    teamName:
                      type: string
                    inviteCode:
                      type: string
      responses:
        "200":
          description: WebAuthn options, valid once for 5 minutes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey:
    post:
      operationId: finishPasskeySignIn
      summary: Verify the authenticator's response, and sign in or sign up.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/components/schemas/PasskeyProof"
                - type: object
                  properties:
                    account:
                      type: object
                      required:
                        - email
                        - displayName
                      properties:
                        email:
                          type: string
                        displayName:
                          type: string
                        teamName:
                          type: string
                        inviteCode:
                          type: string
                    preferredMemberId:
                      $ref: "#/components/schemas/Id"
      responses:
        "200":
          description: The device is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Credentials"
        default:
          $ref: "#/components/responses/Error"
  /passkey-options:
    post:
      operationId: beginAddingPasskey
      summary: Begin adding a passkey to the account.
      x-permission: account:use
      responses:
        "200":
          description: WebAuthn options, valid once for 5 minutes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Error"
  /passkeys:
    get:
      operationId: listPasskeys
      summary: List the account's passkeys.
      x-permission: account:use
      responses:
        "200":
          description: The passkeys, oldest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - passkeys
                properties:
                  passkeys:
                    type: array
                    items:
                      $ref: "#/components/schemas/Passkey"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: finishAddingPasskey
      summary: Verify and store a new passkey.
      x-permission: account:use
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasskeyProof"
      responses:
        "204":
          description: The passkey is stored.
        default:
          $ref: "#/components/responses/Error"
  /passkeys/{id}:
    delete:
      operationId: removePasskey
      summary: Remove a passkey, unless it is the account's only way to sign in.
      x-permission: account:use
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The passkey is removed.
        default:
          $ref: "#/components/responses/Error"
  /account/deletion:
    post:
      operationId: deleteAccount
      summary: Delete the account and its personal data in every team. It must own no team.
      x-permission: account:use
      responses:
        "204":
          description: The account is deleted and the erasure is queued.
        default:
          $ref: "#/components/responses/Error"
  /auth/deletion:
    post:
      operationId: deleteAccountWithoutTeam
      summary: Delete an account that has no team, with its `accountToken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccountProof"
      responses:
        "204":
          description: The account is deleted and the erasure is queued.
        default:
          $ref: "#/components/responses/Error"
  /team/deletion:
    post:
      operationId: deleteTeam
      summary: Delete the team with its records, files, jobs and network tokens.
      x-permission: team:own
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - teamName
              properties:
                teamName:
                  type: string
                  description: The team's name, as a confirmation.
      responses:
        "200":
          description: How the device continues.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Continuation"
        default:
          $ref: "#/components/responses/Error"
  /team/export:
    post:
      operationId: exportTeam
      summary: Create a ZIP of the team's records as JSON, with setups and laps also as CSV.
      x-permission: team:manage
      responses:
        "201":
          description: Where to download the export.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamExport"
        default:
          $ref: "#/components/responses/Error"
  /posts/{id}/renditions:
    get:
      operationId: getPostRenditions
      summary: Get signed URLs of the file that each network of a post receives.
      description: A sponsor gets them only for a published post, or one that awaits their approval. The
        list is empty before the files are made and after the post's media is deleted.
      x-permission: account:use
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The renditions of the post's current content.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostRenditions"
        default:
          $ref: "#/components/responses/Error"
  /sync:
    get:
      operationId: pullChanges
      summary: Get one page of the records that changed after a cursor.
      x-permission: account:use
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page. Omit it on the first pull.
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 500
      responses:
        "200":
          description: One page of changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SyncPage"
        default:
          $ref: "#/components/responses/Error"
  /sync/ops:
    post:
      operationId: pushOps
      summary: Apply queued ops in order. Each op is authorized and validated by itself.
      x-permission: account:use
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - ops
              properties:
                ops:
                  type: array
                  maxItems: 200
                  items:
                    $ref: "#/components/schemas/SyncOp"
      responses:
        "200":
          description: One result per op.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SyncResults"
        "409":
          description: The results up to the first op whose record has changed.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: "#/components/schemas/SyncResults"
                  - type: object
                    required:
                      - error
                      - conflict
                    properties:
                      error:
                        $ref: "#/components/schemas/Error"
        default:
          $ref: "#/components/responses/Error"
  /invites:
    get:
      operationId: listInvites
      summary: List the team's valid invites.
      x-permission: team:manage
      responses:
        "200":
          description: The invites, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - invites
                properties:
                  invites:
                    type: array
                    items:
                      $ref: "#/components/schemas/Invite"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createInvite
      summary: Create an invite code that is valid for 14 days.
      x-permission: team:manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - role
              properties:
                role:
                  type: string
                  enum:
                    - admin
                    - member
                    - sponsor
                jobTitle:
                  $ref: "#/components/schemas/JobTitle"
      responses:
        "201":
          description: The invite.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invite"
        default:
          $ref: "#/components/responses/Error"
  /invites/{code}:
    delete:
      operationId: revokeInvite
      summary: Revoke an invite.
      x-permission: team:manage
      parameters:
        - name: code
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
      responses:
        "204":
          description: The code no longer works.
        default:
          $ref: "#/components/responses/Error"
  /members/{id}:
    delete:
      operationId: removeMember
      summary: Remove a member, and revoke the invite codes that they know.
      x-permission: team:manage
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The member has lost access.
        default:
          $ref: "#/components/responses/Error"
  /members/{id}/role:
    put:
      operationId: changeRole
      summary: Change a member's role. A demotion revokes the invite codes that they know.
      x-permission: team:manage
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - role
              properties:
                role:
                  type: string
                  enum:
                    - admin
                    - member
                    - sponsor
      responses:
        "204":
          description: The role applies from the member's next request.
        default:
          $ref: "#/components/responses/Error"
  /members/{id}/ownership:
    post:
      operationId: transferOwnership
      summary: Make a member the owner. The caller becomes an admin.
      x-permission: team:own
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The team has its new owner.
        default:
          $ref: "#/components/responses/Error"
  /telemetry/upload:
    post:
      operationId: beginTelemetryUpload
      summary: Start or resume the upload of a logger file.
      description: Create the `telemetryFile` record first. A file over 500 MB gives 413 `file_too_large`.
      x-permission: track:write
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - telemetryFileId
                - sizeBytes
              properties:
                telemetryFileId:
                  $ref: "#/components/schemas/Id"
                sizeBytes:
                  type: integer
                  minimum: 1
      responses:
        "200":
          description: Where to send the chunks, and how many bytes have arrived.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Upload"
        default:
          $ref: "#/components/responses/Error"
  /telemetry/{id}/process:
    post:
      operationId: processTelemetryFile
      summary: End the upload and queue the parse. The result arrives through sync.
      x-permission: track:write
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The file's status.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TelemetryStatus"
        default:
          $ref: "#/components/responses/Error"
  /telemetry/{id}/retry:
    post:
      operationId: retryTelemetryFile
      summary: Parse a failed file again, without another upload.
      x-permission: track:write
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The file's status.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TelemetryStatus"
        default:
          $ref: "#/components/responses/Error"
  /telemetry/{id}/traces/{traceKey}:
    get:
      operationId: getLapTrace
      summary: Get the samples of one lap of a file.
      x-permission: track:read
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: traceKey
          in: path
          required: true
          description: The lap record's `traceKey`.
          schema:
            type: string
            pattern: ^[0-9a-f]{64}$
      responses:
        "200":
          description: The trace, which never changes for one `traceKey`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LapTrace"
        default:
          $ref: "#/components/responses/Error"
  /uploads/{id}:
    put:
      operationId: appendChunk
      summary: Append a chunk of at most 8 MiB at the confirmed offset.
      description: Another offset gives 409 `offset_mismatch`, with the upload in `error.details`.
      x-permission: track:write
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: offset
          in: query
          required: true
          schema:
            type: integer
            minimum: 0
        - name: sha256
          in: query
          required: true
          description: The chunk's SHA-256 digest in lowercase hexadecimal.
          schema:
            type: string
            pattern: ^[0-9a-f]{64}$
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "200":
          description: The chunk is on disk.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Upload"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            type: object
            required:
              - error
            properties:
              error:
                $ref: "#/components/schemas/Error"
  schemas:
    Id:
      type: string
      format: uuid
      maxLength: 36
    Role:
      type: string
      enum:
        - owner
        - admin
        - member
        - sponsor
    JobTitle:
      type: string
      enum:
        - driver
        - engineer
        - spotter
        - media
        - none
    Tier:
      type: string
      enum:
        - free
        - plus
        - pro
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
        message:
          type: string
        details:
          type: object
          additionalProperties: true
    AccountProof:
      type: object
      required:
        - accountToken
      properties:
        accountToken:
          type: string
          maxLength: 1000
    NewMembership:
      type: object
      required:
        - displayName
      properties:
        displayName:
          type: string
        teamName:
          type: string
        inviteCode:
          type: string
    Continuation:
      type: object
      description: The tokens of another of the account's teams or, without one, an account token.
      properties:
        credentials:
          $ref: "#/components/schemas/Credentials"
        accountToken:
          type: string
    Account:
      type: object
      required:
        - email
        - hasPassword
        - memberships
      properties:
        email:
          type: string
        hasPassword:
          type: boolean
        memberships:
          type: array
          items:
            type: object
            required:
              - id
              - teamId
              - teamName
              - role
            properties:
              id:
                $ref: "#/components/schemas/Id"
              teamId:
                $ref: "#/components/schemas/Id"
              teamName:
                type: string
              role:
                $ref: "#/components/schemas/Role"
    SeasonComparison:
      type: object
      required:
        - layoutId
        - sessions
      properties:
        layoutId:
          type: string
          format: uuid
        sessions:
          type: array
          items:
            type: object
            required:
              - sessionId
              - bestLapMs
              - idealLapMs
              - deviationMs
              - deltaMs
              - deltasMs
              - corners
            properties:
              sessionId:
                type: string
                format: uuid
              bestLapMs:
                type: number
              idealLapMs:
                type: number
              deviationMs:
                type: number
                nullable: true
              deltaMs:
                type: number
                description: Positive is slower than the first session.
              deltasMs:
                type: array
                description: The delta at even steps from the start line to the finish.
                items:
                  type: number
              corners:
                type: array
                items:
                  type: object
                  required:
                    - id
                    - number
                    - name
                    - deltaMs
                    - minSpeedDeltaKph
                  properties:
                    id:
                      type: string
                    number:
                      type: integer
                    name:
                      type: string
                    deltaMs:
                      type: number
                    minSpeedDeltaKph:
                      type: number
    Credentials:
      type: object
      required:
        - accessToken
        - refreshToken
        - member
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        member:
          type: object
          required:
            - id
            - teamId
            - role
          properties:
            id:
              $ref: "#/components/schemas/Id"
            teamId:
              $ref: "#/components/schemas/Id"
            role:
              $ref: "#/components/schemas/Role"
    TierSelection:
      type: object
      required:
        - tier
      properties:
        tier:
          $ref: "#/components/schemas/Tier"
    MediaKind:
      type: string
      enum:
        - video
        - image
        - audio
    MediaAsset:
      type: object
      description: The synced mediaAsset record. Its other fields are declared in the domain package.
      required:
        - id
        - version
        - name
        - kind
        - status
        - error
        - outputId
        - progress
      additionalProperties: true
      properties:
        id:
          $ref: "#/components/schemas/Id"
        version:
          type: integer
        name:
          type: string
        kind:
          $ref: "#/components/schemas/MediaKind"
        status:
          type: string
          enum:
            - pending
            - uploading
            - processing
            - ready
            - failed
        errorCode:
          type:
            - string
            - "null"
        error:
          type:
            - string
            - "null"
          description: The reason of a failure in the user's words.
        durationSec:
          type:
            - number
            - "null"
        outputId:
          type:
            - string
            - "null"
        output:
          oneOf:
            - $ref: "#/components/schemas/MediaOutput"
            - type: "null"
        progress:
          type:
            - object
            - "null"
          required:
            - fraction
            - completedPartCount
            - partCount
            - remainingSec
          properties:
            fraction:
              type: number
            completedPartCount:
              type: integer
            partCount:
              type: integer
            remainingSec:
              type:
                - integer
                - "null"
    MediaOutput:
      type: object
      required:
        - id
        - kind
        - width
        - height
        - durationSec
        - sizeBytes
        - hasWatermark
        - cuts
        - trimOutcome
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/MediaKind"
        width:
          type:
            - integer
            - "null"
        height:
          type:
            - integer
            - "null"
        durationSec:
          type:
            - number
            - "null"
        sizeBytes:
          type: integer
        hasWatermark:
          type: boolean
        partCount:
          type: integer
        trimOutcome:
          type: string
          enum:
            - off
            - trimmed
            - no_audio
            - no_silence
            - all_silent
        cuts:
          type: array
          description: The removed ranges, in the original's time.
          items:
            type: object
            required:
              - startMs
              - endMs
            properties:
              startMs:
                type: number
              endMs:
                type: number
    MediaUrls:
      type: object
      description: Paths relative to the API's address. Each is null until its file exists.
      required:
        - id
        - thumbnailUrl
        - proxyUrl
        - outputId
        - outputUrl
      properties:
        id:
          $ref: "#/components/schemas/Id"
        thumbnailUrl:
          type:
            - string
            - "null"
        proxyUrl:
          type:
            - string
            - "null"
          description: The original in a playable format.
        outputId:
          type:
            - string
            - "null"
        outputUrl:
          type:
            - string
            - "null"
    MediaLevels:
      type: object
      required:
        - windowMs
        - levelsDb
      properties:
        windowMs:
          type: integer
        levelsDb:
          type: array
          description: The RMS level of the loudest channel in each window, in dBFS.
          items:
            type: integer
    MediaLimits:
      type: object
      required:
        - maxFileBytes
        - usedBytes
        - quotaBytes
      properties:
        maxFileBytes:
          type: integer
        usedBytes:
          type: integer
        quotaBytes:
          type:
            - integer
            - "null"
    Logo:
      type: object
      required:
        - logoId
        - url
        - dataUrl
      properties:
        logoId:
          type:
            - string
            - "null"
        url:
          type:
            - string
            - "null"
        dataUrl:
          type:
            - string
            - "null"
          description: A small PNG to keep for offline use.
    WatermarkSettings:
      type: object
      required:
        - id
        - version
        - corner
        - sizePercent
        - opacityPercent
        - logoId
      properties:
        id:
          $ref: "#/components/schemas/Id"
        version:
          type: integer
        corner:
          type: string
          enum:
            - topLeft
            - topRight
            - bottomLeft
            - bottomRight
        sizePercent:
          type: integer
        opacityPercent:
          type: integer
        logoId:
          type:
            - string
            - "null"
        logoWidth:
          type:
            - integer
            - "null"
        logoHeight:
          type:
            - integer
            - "null"
    SocialNetwork:
      type: string
      enum:
        - youtube
        - instagram
        - facebook
        - tiktok
    NetworkAvailability:
      type: object
      required:
        - configuredNetworks
        - isMediaUrlPublic
      properties:
        configuredNetworks:
          type: array
          items:
            $ref: "#/components/schemas/SocialNetwork"
        isMediaUrlPublic:
          type: boolean
          description: Whether Instagram and TikTok can download photos from this server.
    SocialLink:
      type: object
      required:
        - id
        - authorizationUrl
      properties:
        id:
          type: string
          format: uuid
        authorizationUrl:
          type: string
    SocialLinkChoice:
      type: object
      required:
        - remoteId
        - displayName
        - handle
        - unavailableReason
      properties:
        remoteId:
          type: string
        displayName:
          type: string
        handle:
          type:
            - string
            - "null"
        unavailableReason:
          type:
            - string
            - "null"
          enum:
            - no_page_access
            - no_instagram_account
            - null
    SocialAccount:
      type: object
      required:
        - id
        - version
        - network
        - remoteId
        - displayName
        - profileUrl
        - status
        - capabilities
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        network:
          $ref: "#/components/schemas/SocialNetwork"
        remoteId:
          type: string
        displayName:
          type: string
        handle:
          type:
            - string
            - "null"
        profileUrl:
          type: string
        status:
          type: string
          enum:
            - linked
            - relink_required
        relinkAt:
          type:
            - string
            - "null"
          format: date-time
        capabilities:
          type: object
          additionalProperties: true
    PasskeyChallenge:
      type: object
      required:
        - challengeId
        - options
      properties:
        challengeId:
          $ref: "#/components/schemas/Id"
        options:
          type: object
          additionalProperties: true
    PasskeyProof:
      type: object
      required:
        - challengeId
        - response
      properties:
        challengeId:
          $ref: "#/components/schemas/Id"
        response:
          type: object
          required:
            - id
          additionalProperties: true
          properties:
            id:
              type: string
              maxLength: 2000
    Passkey:
      type: object
      required:
        - id
        - createdAt
        - lastUsedAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type:
            - string
            - "null"
          format: date-time
    TeamExport:
      type: object
      required:
        - fileName
        - path
      properties:
        fileName:
          type: string
        path:
          type: string
          description: A signed path that is valid for at least 10 minutes.
    PostRenditions:
      type: object
      required:
        - contentVersion
        - renditions
      properties:
        contentVersion:
          type: integer
        renditions:
          type: array
          items:
            type: object
            required:
              - network
              - url
              - thumbnailUrl
              - width
              - height
            properties:
              network:
                type: string
                enum:
                  - youtube
                  - instagram
                  - facebook
                  - tiktok
              url:
                type: string
              thumbnailUrl:
                type: string
              width:
                type: integer
              height:
                type: integer
    SyncRecord:
      type: object
      required:
        - id
        - version
      additionalProperties: true
      properties:
        id:
          $ref: "#/components/schemas/Id"
        version:
          type: integer
    SyncChange:
      type: object
      required:
        - entity
        - id
        - deleted
        - record
      properties:
        entity:
          type: string
        id:
          $ref: "#/components/schemas/Id"
        deleted:
          type: boolean
        record:
          oneOf:
            - $ref: "#/components/schemas/SyncRecord"
            - type: "null"
    SyncPage:
      type: object
      required:
        - cursor
        - hasMore
        - reset
        - changes
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        reset:
          type: boolean
          description: This page starts a snapshot that replaces every record on the device.
        changes:
          type: array
          items:
            $ref: "#/components/schemas/SyncChange"
    SyncOp:
      type: object
      required:
        - id
        - entity
        - entityId
        - op
      properties:
        id:
          $ref: "#/components/schemas/Id"
        entity:
          type: string
          maxLength: 100
        entityId:
          type: string
          maxLength: 100
        op:
          type: string
          maxLength: 100
          description: "`create`, `update` or `delete`."
        baseVersion:
          type:
            - integer
            - "null"
        payload:
          description: The fields that the entity declares.
    SyncResults:
      type: object
      required:
        - results
      properties:
        results:
          type: array
          items:
            type: object
            required:
              - id
              - status
            properties:
              id:
                $ref: "#/components/schemas/Id"
              status:
                type: string
                enum:
                  - applied
                  - rejected
              version:
                type: integer
                description: The version that the op produced.
              record:
                $ref: "#/components/schemas/SyncRecord"
              sideEffects:
                type: array
                description: The other records that the op wrote, such as the post of a review.
                items:
                  $ref: "#/components/schemas/SyncChange"
              error:
                $ref: "#/components/schemas/Error"
        deletions:
          type: array
          description: Every record that this request deleted, descendants included.
          items:
            $ref: "#/components/schemas/SyncChange"
        conflict:
          type: object
          required:
            - id
          properties:
            id:
              $ref: "#/components/schemas/Id"
            record:
              $ref: "#/components/schemas/SyncRecord"
    Invite:
      type: object
      required:
        - code
        - role
        - jobTitle
        - expiresAt
      properties:
        code:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        jobTitle:
          $ref: "#/components/schemas/JobTitle"
        expiresAt:
          type: string
          format: date-time
    TelemetryStatus:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - queued
            - uploading
            - parsing
            - ready
            - failed
    TraceChannel:
      type:
        - array
        - "null"
      description: Each integer is the difference from the previous sample. Null when not logged.
      items:
        type: integer
    LapTrace:
      type: object
      description: Parallel channels. Divide the running sums of `latitude` and `longitude` by 10^7, and
        those of `distanceM`, `speedKph`, `brake` and `throttle` by 100.
      required:
        - timeMs
        - distanceM
        - speedKph
        - latitude
        - longitude
        - rpm
        - brake
        - throttle
        - gear
      properties:
        timeMs:
          $ref: "#/components/schemas/TraceChannel"
        distanceM:
          $ref: "#/components/schemas/TraceChannel"
        speedKph:
          $ref: "#/components/schemas/TraceChannel"
        latitude:
          $ref: "#/components/schemas/TraceChannel"
        longitude:
          $ref: "#/components/schemas/TraceChannel"
        rpm:
          $ref: "#/components/schemas/TraceChannel"
        brake:
          $ref: "#/components/schemas/TraceChannel"
        throttle:
          $ref: "#/components/schemas/TraceChannel"
        gear:
          $ref: "#/components/schemas/TraceChannel"
    Upload:
      type: object
      required:
        - uploadUrl
        - sizeBytes
        - receivedBytes
      properties:
        uploadUrl:
          type: string
          description: The path that takes the chunks.
        sizeBytes:
          type: integer
        receivedBytes:
          type: integer
