schemas:
  MediaKind: { type: string, enum: [video, image, audio] }
  MediaAsset:
    type: object
    description: The synced mediaAsset record. Its other fields are declared in the domain package.
    required: [id, version, name, kind, status, error, outputId, progress]
    additionalProperties: true
    properties:
      id: { $ref: '#/components/schemas/Id' }
      version: { type: integer }
      name: { type: string }
      kind: { $ref: '#/components/schemas/MediaKind' }
      status: { type: string, enum: [pending, uploading, processing, ready, failed] }
      errorCode: { type: [string, 'null'] }
      error: { type: [string, 'null'], description: The reason of a failure in the user's words. }
      durationSec: { type: [number, 'null'] }
      outputId: { type: [string, 'null'] }
      output:
        oneOf: [{ $ref: '#/components/schemas/MediaOutput' }, { type: 'null' }]
      progress:
        type: [object, 'null']
        required: [fraction, completedPartCount, partCount, remainingSec]
        properties:
          fraction: { type: number }
          completedPartCount: { type: integer }
          partCount: { type: integer }
          remainingSec: { type: [integer, 'null'] }
  MediaOutput:
    type: object
    required: [id, kind, width, height, durationSec, sizeBytes, hasWatermark, cuts, trimOutcome]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      kind: { $ref: '#/components/schemas/MediaKind' }
      width: { type: [integer, 'null'] }
      height: { type: [integer, 'null'] }
      durationSec: { type: [number, 'null'] }
      sizeBytes: { type: integer }
      hasWatermark: { type: boolean }
      partCount: { type: integer }
      trimOutcome: { type: string, enum: ['off', trimmed, no_audio, no_silence, all_silent] }
      cuts:
        type: array
        description: The removed ranges, in the original's time.
        items:
          type: object
          required: [startMs, endMs]
          properties:
            startMs: { type: number }
            endMs: { type: number }
  MediaUrls:
    type: object
    description: Paths relative to the API's address. Each is null until its file exists.
    required: [id, thumbnailUrl, proxyUrl, outputId, outputUrl]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      thumbnailUrl: { type: [string, 'null'] }
      proxyUrl: { type: [string, 'null'], description: The original in a playable format. }
      outputId: { type: [string, 'null'] }
      outputUrl: { type: [string, 'null'] }
  MediaLevels:
    type: object
    required: [windowMs, levelsDb]
    properties:
      windowMs: { type: integer }
      levelsDb:
        type: array
        description: The RMS level of the loudest channel in each window, in dBFS.
        items: { type: integer }
  MediaLimits:
    type: object
    required: [maxFileBytes, usedBytes, quotaBytes]
    properties:
      maxFileBytes: { type: integer }
      usedBytes: { type: integer }
      quotaBytes: { type: [integer, 'null'] }
  Logo:
    type: object
    required: [logoId, url, dataUrl]
    properties:
      logoId: { type: [string, 'null'] }
      url: { type: [string, 'null'] }
      dataUrl: { type: [string, 'null'], description: A small PNG to keep for offline use. }
  WatermarkSettings:
    type: object
    required: [id, version, corner, sizePercent, opacityPercent, logoId]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      version: { type: integer }
      corner: { type: string, enum: [topLeft, topRight, bottomLeft, bottomRight] }
      sizePercent: { type: integer }
      opacityPercent: { type: integer }
      logoId: { type: [string, 'null'] }
      logoWidth: { type: [integer, 'null'] }
      logoHeight: { type: [integer, 'null'] }
