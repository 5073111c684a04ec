paths:
  /uploads/{id}:
    put:
      operationId: appendChunk
      summary: Append a chunk of at most 8 MiB at the confirmed offset.
      description: Another offset gives 409 `offset_mismatch`, with the upload in `error.details`.
      x-permission: track:write
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: offset, in: query, required: true, schema: { type: integer, minimum: 0 } }
        - name: sha256
          in: query
          required: true
          description: The chunk's SHA-256 digest in lowercase hexadecimal.
          schema: { type: string, pattern: '^[0-9a-f]{64}$' }
      requestBody:
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The chunk is on disk.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
schemas:
  Upload:
    type: object
    required: [uploadUrl, sizeBytes, receivedBytes]
    properties:
      uploadUrl: { type: string, description: The path that takes the chunks. }
      sizeBytes: { type: integer }
      receivedBytes: { type: integer }
