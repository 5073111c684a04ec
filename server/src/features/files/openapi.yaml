paths:
  /files/{token}/{fileName}:
    get:
      operationId: getFile
      summary: Download a stored file through a signed, expiring path. Supports range requests.
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
        - { name: fileName, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: The file. }
        '206': { description: The requested range. }
        '304': { description: The cached copy is current. }
