paths:
  /telemetry/upload:
    post:
      operationId: beginTelemetryUpload
      summary: Start or resume the upload of a logger file.
      description: >-
        Create the `telemetryFile` record first. A file over 500 MB gives 413 `file_too_large`.
      x-permission: track:write
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [telemetryFileId, sizeBytes]
              properties:
                telemetryFileId: { $ref: '#/components/schemas/Id' }
                sizeBytes: { type: integer, minimum: 1 }
      responses:
        '200':
          description: Where to send the chunks, and how many bytes have arrived.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
  /telemetry/{id}/process:
    post:
      operationId: processTelemetryFile
      summary: End the upload and queue the parse. The result arrives through sync.
      x-permission: track:write
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file's status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TelemetryStatus' }
  /telemetry/{id}/retry:
    post:
      operationId: retryTelemetryFile
      summary: Parse a failed file again, without another upload.
      x-permission: track:write
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file's status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TelemetryStatus' }
  /telemetry/{id}/traces/{traceKey}:
    get:
      operationId: getLapTrace
      summary: Get the samples of one lap of a file.
      x-permission: track:read
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: traceKey
          in: path
          required: true
          description: The lap record's `traceKey`.
          schema: { type: string, pattern: '^[0-9a-f]{64}$' }
      responses:
        '200':
          description: The trace, which never changes for one `traceKey`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LapTrace' }
schemas:
  TelemetryStatus:
    type: object
    required: [status]
    properties:
      status: { type: string, enum: [queued, uploading, parsing, ready, failed] }
  TraceChannel:
    type: [array, 'null']
    description: Each integer is the difference from the previous sample. Null when not logged.
    items: { type: integer }
  LapTrace:
    type: object
    description: >-
      Parallel channels. Divide the running sums of `latitude` and `longitude` by 10^7, and those of
      `distanceM`, `speedKph`, `brake` and `throttle` by 100.
    required: [timeMs, distanceM, speedKph, latitude, longitude, rpm, brake, throttle, gear]
    properties:
      timeMs: { $ref: '#/components/schemas/TraceChannel' }
      distanceM: { $ref: '#/components/schemas/TraceChannel' }
      speedKph: { $ref: '#/components/schemas/TraceChannel' }
      latitude: { $ref: '#/components/schemas/TraceChannel' }
      longitude: { $ref: '#/components/schemas/TraceChannel' }
      rpm: { $ref: '#/components/schemas/TraceChannel' }
      brake: { $ref: '#/components/schemas/TraceChannel' }
      throttle: { $ref: '#/components/schemas/TraceChannel' }
      gear: { $ref: '#/components/schemas/TraceChannel' }
