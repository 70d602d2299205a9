/**
 * The contract between the app and the device. `index.js` passes the native
 * implementations; the preview and the tests pass fakes of the same shape.
 *
 * @typedef {object} Adapters
 * @property {{apiBaseUrl: string, appVersion: string}} config `apiBaseUrl` has
 *   no trailing slash.
 * @property {Clock} clock
 * @property {Storage} storage
 * @property {Keychain} keychain
 * @property {import('axios').AxiosAdapter} httpTransport
 * @property {(url: string) => WebSocket} openSocket
 * @property {Observable<boolean | null>} connectivity Whether the server is
 *   reachable; `null` is unknown.
 * @property {Observable<boolean>} appState Whether the app is in the foreground.
 * @property {Locale} locale
 * @property {Location} location
 * @property {BackgroundService} backgroundService
 * @property {Permissions} permissions
 * @property {Files} files
 * @property {Sharing} sharing
 * @property {CrashReporter} crashReporter
 * @property {import('react').ComponentType<MapViewProps> | null} MapView `null`
 *   on an Android build without a Google Maps key.
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 */

/**
 * @template Value
 * @typedef {object} Observable
 * @property {(listener: (value: Value) => void) => () => void} subscribe Calls
 *   `listener` with the current value, possibly synchronously, then with each
 *   change. Returns the function that unsubscribes.
 */

/**
 * @typedef {object} Clock
 * @property {() => number} getTime Milliseconds since the Unix epoch.
 * @property {(callback: () => void, delayMs: number) => unknown} setTimeout
 * @property {(timeoutId: unknown) => void} clearTimeout
 */

/**
 * Concurrent calls are unordered, so the caller serializes its writes. Each
 * method accepts any number of keys; only `setMany` is atomic.
 *
 * @typedef {object} Storage
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Array<string | null>>} getMany In the order of `keys`.
 * @property {(valuesByKey: Record<string, string>) => Promise<void>} setMany
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/**
 * @typedef {object} Keychain
 * @property {() => Promise<string | null>} getToken Rejects when the keychain
 *   is unreadable, which does not mean that the token is absent. On iOS the
 *   token survives an uninstall.
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} removeToken
 */

/**
 * @typedef {object} Locale
 * @property {string} languageTag BCP 47, such as `es-MX`.
 * @property {string} regionCode ISO 3166-1 alpha-2, in uppercase.
 * @property {string} timeZone IANA name.
 * @property {string} currencyCode ISO 4217.
 */

/**
 * @typedef {{lat: number, lng: number}} Coordinate
 * @typedef {Coordinate & {accuracyM: number, mocked: boolean, timestampMs: number}} Fix
 * @typedef {{code: 'permissionDenied' | 'unavailable'}} LocationError
 */

/**
 * @typedef {object} Location
 * @property {boolean} requiresContinuousWatch True on iOS, which suspends a
 *   backgrounded app as soon as its watch stops.
 * @property {(onFix: (fix: Fix) => void, onError: (error: LocationError) => void) => () => void} watchPosition
 *   Returns the function that stops the watch. Only one watch may be open. It
 *   has no timeout, its first fix can be stale, and `unavailable` can be
 *   transient. A watch opened while location is off must be reopened.
 */

/**
 * Android's foreground service and its notification; no effect on iOS.
 *
 * @typedef {object} BackgroundService
 * @property {(notification: {title: string, description: string}) => Promise<void>} start
 *   Idempotent. Needs the location permission; Android can reject it while the
 *   app is in the background.
 * @property {() => Promise<void>} stop Idempotent.
 * @property {(waitUntilTrackingStops: () => Promise<void>) => void} [registerResumeTask]
 *   Only `index.js` calls it.
 */

/**
 * @typedef {'camera' | 'location' | 'backgroundLocation' | 'preciseLocation' | 'notifications' | 'unrestrictedBattery' | 'locationServices'} PermissionName
 * @typedef {'granted' | 'denied' | 'blocked'} PermissionStatus `denied` can be
 *   requested; `blocked` changes only in the system settings.
 */

/**
 * A permission that does not exist on the platform is `granted`.
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} getStatus On
 *   Android it can answer `denied` where `request` answers `blocked`.
 * @property {(name: PermissionName) => Promise<PermissionStatus>} request
 *   `unrestrictedBattery` and `locationServices` have no prompt: they are
 *   `granted` or `blocked`.
 * @property {(page: 'app' | 'location' | 'battery' | 'notifications') => Promise<void>} openSettings
 */

/**
 * @typedef {{uri: string, name: string, type: string}} LocalFile `type` is a
 *   MIME type.
 * @typedef {{userId: string, fileName: string, url: string, token: string, signal?: AbortSignal}} DownloadRequest
 */

/**
 * Photos are in a persistent directory per user. Downloads are in a cache per
 * user, which the system can purge. Deleting something absent succeeds.
 *
 * @typedef {object} Files
 * @property {(userId: string, photoId: string, sourceUri: string) => Promise<void>} savePhoto
 *   Copies a captured photo.
 * @property {(userId: string, photoId: string) => Promise<string | null>} getPhotoUri
 *   `null` when the file does not exist.
 * @property {(userId: string) => Promise<string[]>} listPhotoIds
 * @property {(userId: string, photoId: string) => Promise<void>} deletePhoto
 * @property {(userId: string) => Promise<void>} deleteAllPhotos
 * @property {(file: LocalFile) => Promise<unknown>} createMultipartPart The
 *   value for `formData.append(name, value)`.
 * @property {(request: DownloadRequest) => Promise<string>} downloadFile Sends
 *   a GET with the bearer token and resolves to the cached file's URI. As in
 *   axios, an error status rejects with `error.response = {status, data}`, and
 *   a network error has no `response`. A failure caches nothing. Concurrent
 *   calls for one file share the first call's request and `signal`.
 * @property {(userId: string, fileName: string) => Promise<string | null>} getDownloadUri
 *   `null` when the file is not cached.
 * @property {(userId: string) => Promise<void>} clearDownloads
 * @property {() => Promise<(LocalFile & {sizeBytes: number | null}) | null>} pickDocument
 *   Lets the user pick a CSV or XLSX file; `null` when they cancel.
 */

/**
 * Dismissing the share sheet resolves.
 *
 * @typedef {object} Sharing
 * @property {(content: {title: string, text: string}) => Promise<void>} shareText
 * @property {(file: LocalFile) => Promise<void>} shareFile
 */

/**
 * @typedef {object} CrashReporter
 * @property {(user: {id: string, role: string} | null) => void} setUser
 * @property {(error: Error) => void} reportError
 */

/**
 * @typedef {Coordinate & {id: string, label: string, color: string, size?: number, zIndex?: number, accessibilityLabel: string}} MapMarker
 *   A disc of `size` dp (default 36) with a white `label` of up to 4 characters.
 *   It covers the markers of a lower `zIndex` (default 0).
 * @typedef {{id: string, coordinates: Coordinate[], color: string, isDashed?: boolean}} MapPolyline
 * @typedef {Coordinate & {id: string, radiusM: number, color: string}} MapCircle
 *   `color` is `#RRGGBB`.
 * @typedef {{zoom: number, bounds: [west: number, south: number, east: number, north: number]}} MapViewport
 *   At `zoom` z the world is 256 × 2^z dp wide.
 */

/**
 * @typedef {object} MapViewProps
 * @property {MapMarker[]} [markers]
 * @property {MapPolyline[]} [polylines]
 * @property {MapCircle[]} [circles]
 * @property {Coordinate[]} fitCoordinates The map refits when this array's
 *   identity changes.
 * @property {{top: number, right: number, bottom: number, left: number}} [edgePadding]
 * @property {boolean} isDark
 * @property {boolean} isInteractive
 * @property {(markerId: string) => void} [onMarkerPress]
 * @property {(coordinate: Coordinate) => void} [onPress]
 * @property {(viewport: MapViewport) => void} [onViewportChange]
 * @property {object} [style]
 */

/**
 * Mount it only while the camera permission is granted.
 *
 * @typedef {object} CameraViewProps
 * @property {'front' | 'back'} facing Falls back to the other camera.
 * @property {boolean} isActive
 * @property {() => void} onReady `capturePhoto` works from this call on.
 * @property {() => void} onUnavailable The phone has no camera.
 * @property {(error: Error) => void} onError
 * @property {import('react').Ref<{capturePhoto: (kind: 'selfie' | 'receipt') => Promise<{uri: string}>}>} ref
 *   `uri` is a temporary, upright JPEG, already reduced for `kind`.
 * @property {object} [style]
 */

/**
 * An inline wheel. Mount one at a time.
 *
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value `YYYY-MM-DD` or `HH:mm`, by `mode`.
 * @property {string} [minimum]
 * @property {string} [maximum]
 * @property {(value: string) => void} onChange
 * @property {string} [languageTag]
 * @property {boolean} [isDark]
 */

export {};
