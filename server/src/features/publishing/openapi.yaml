paths:
  /posts/{id}/renditions:
    get:
      operationId: getPostRenditions
      summary: Get signed URLs of the file that each network of a post receives.
      description: >-
        A sponsor gets them only for a published post, or one that awaits their approval. The list
        is empty before the files are made and after the post's media is deleted.
      x-permission: account:use
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The renditions of the post's current content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostRenditions' }
schemas:
  PostRenditions:
    type: object
    required: [contentVersion, renditions]
    properties:
      contentVersion: { type: integer }
      renditions:
        type: array
        items:
          type: object
          required: [network, url, thumbnailUrl, width, height]
          properties:
            network: { type: string, enum: [youtube, instagram, facebook, tiktok] }
            url: { type: string }
            thumbnailUrl: { type: string }
            width: { type: integer }
            height: { type: integer }
