paths:
  /media/limits:
    get:
      operationId: getMediaLimits
      summary: Get the file size limit and the team's use of its storage quota.
      x-permission: media:read
      responses:
        '200':
          description: The limits. `quotaBytes` is null on an unlimited tier.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaLimits' }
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
              required: [assetId, fileName, sizeBytes]
              properties:
                assetId: { $ref: '#/components/schemas/Id' }
                fileIndex:
                  type: integer
                  minimum: 0
                  description: The file's position in a joined asset. It is 0 when omitted.
                fileName: { type: string, maxLength: 255 }
                sizeBytes: { type: integer, minimum: 1 }
      responses:
        '200': &uploadResponse
          description: The upload, with the offset to continue at.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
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
              required: [assetIds]
              properties:
                assetIds: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: One entry for each asset that the team has.
          content:
            application/json:
              schema:
                type: object
                required: [expiresAt, assets]
                properties:
                  expiresAt: { type: string, format: date-time }
                  assets: { type: array, items: { $ref: '#/components/schemas/MediaUrls' } }
  /media/logo:
    get:
      operationId: getLogo
      summary: Get the team's logo.
      x-permission: account:use
      responses:
        '200':
          description: Every field is null without a logo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Logo' }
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
              required: [id]
              properties:
                id: { $ref: '#/components/schemas/Id' }
      responses:
        '200': &settingsResponse
          description: The team's watermarkSettings record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WatermarkSettings' }
    delete:
      operationId: removeLogo
      summary: Remove the team's logo. Existing outputs keep theirs.
      x-permission: team:manage
      responses:
        '200': *settingsResponse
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
              required: [id, sizeBytes]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                sizeBytes: { type: integer, minimum: 1 }
      responses:
        '200': *uploadResponse
  /media/{id}:
    get:
      operationId: getMediaAsset
      summary: Get an asset's state, with its latest output.
      x-permission: media:read
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': &assetResponse
          description: The mediaAsset record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaAsset' }
  /media/{id}/levels:
    get:
      operationId: getMediaLevels
      summary: Get the level envelope of the original, from which silences are detected.
      description: Before the asset has a `source`, this gives 409 `media_not_ready`.
      x-permission: media:read
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The envelope never changes. It is empty without audio.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaLevels' }
  /media/{id}/process:
    post:
      operationId: processMediaAsset
      summary: End the asset's finished uploads, and process it from its original.
      description: >-
        Omitted options keep the asset's values. A joined asset stays `uploading` until its last
        file. Without any complete file, this gives 409 `upload_incomplete`.
      x-permission: media:write
      parameters:
        - $ref: '#/components/parameters/Id'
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
                watermark: { type: boolean }
                trimSilence: { type: boolean }
                split: { type: boolean }
                silenceThresholdDb: { type: integer }
                minSilenceMs: { type: integer }
                keptSilenceTimesMs: { type: array, items: { type: integer } }
      responses:
        '200': *assetResponse
  /media/{id}/cancel:
    post:
      operationId: cancelMediaProcessing
      summary: Stop processing. The asset keeps its original and its earlier output.
      x-permission: media:write
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': *assetResponse
