/**
 * What an entry point hands to App as `services`. A part marked optional may be absent, and its
 * feature is then hidden or explained.
 *
 * @typedef {object} Services
 * @property {string} serverUrl The server's origin, without `/v1`.
 * @property {object} storage An async-storage instance.
 * @property {TokenStore} tokenStore
 * @property {Connectivity} connectivity
 * @property {LocalNotifications} notifications
 * @property {Sharing} sharing
 * @property {FilePicker} filePicker
 * @property {(props: DatePickerProps) => object} DatePicker
 * @property {(props: RichTextEditorProps) => object} RichTextEditor
 * @property {PlatformSignIn} [platformSignIn]
 * @property {WatchLink} [watchLink]
 * @property {(backend: BillingBackend) => BillingService} [createBilling]
 * @property {(backend: PushBackend) => PushService} [createPush]
 * @property {Function} [httpAdapter] An axios adapter, in place of the platform's own.
 */

/**
 * @typedef {object} TokenStore
 * @property {() => Promise<string|null>} read
 * @property {(token: string) => Promise<void>} write
 * @property {() => Promise<void>} clear
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (online: boolean) => void) => () => void} subscribe
 */

/**
 * @typedef {'granted'|'denied'|'undetermined'} Permission
 * @typedef {{ id: string, title: string, body: string, data?: Object<string, string> }} Message
 *
 * @typedef {object} LocalNotifications
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<void>} openSettings The system's settings page for the app.
 * @property {(message: Message) => Promise<void>} show
 * @property {(message: Message, at: number) => Promise<void>} schedule Once, at a time in
 *     milliseconds. It replaces a scheduled message with the same id.
 * @property {() => Promise<boolean>} isPunctual False while the system may deliver one late.
 * @property {() => Promise<void>} openAlarmSettings Where the user allows punctual delivery.
 * @property {(ids: string[]) => Promise<void>} cancel Scheduled and shown ones alike.
 * @property {() => Promise<void>} cancelAll
 * @property {(listener: (data: object) => void) => () => void} onPress Also reports the tap that
 *     launched the app.
 */

/**
 * A dismissed share sheet is not an error.
 *
 * @typedef {object} Sharing
 * @property {(message: string) => Promise<void>} shareText
 * @property {(file: { url: string, headers: object, name: string, mimeType: string }) =>
 *     Promise<{ status: number }>} shareDownload Downloads to a file, so that size costs no
 *     memory, and shares it if the status is 200. Rejects when the server can't be reached.
 */

/**
 * @typedef {object} FilePicker
 * @property {() => Promise<{ name: string, size: number, readText: () => Promise<string> }|null>}
 *     pick Null when the user cancels.
 */

/**
 * @typedef {object} DatePickerProps
 * @property {boolean} isVisible
 * @property {'date'|'time'} mode
 * @property {Date} date
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {(date: Date) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * The editing surface alone; the toolbar is the app's.
 *
 * @typedef {'bold'|'italic'|'underline'|'heading'|'bulletList'|'orderedList'|'blockquote'} Format
 *
 * @typedef {object} RichTextEditorProps
 * @property {object} initialBody The editor's JSON.
 * @property {string} label Names the surface for screen readers, and is its placeholder.
 * @property {{ text: string, hint: string, background: string, link: string }} colors
 * @property {(body: object) => void} onChange After every edit.
 * @property {(active: Format[]) => void} onFormatsChange The formats at the cursor.
 * @property {{ current: { toggle: (format: Format) => void, undo: () => void } }} ref
 */

/**
 * @typedef {object} PlatformSignIn
 * @property {'apple'|'google'} platform
 * @property {() => Promise<string|null>} getIdToken Null when the user cancels.
 */

/**
 * @typedef {object} WatchLink
 * @property {(payload: string) => void} send Sets the application context to `{ payload }`: JSON,
 *     or an empty string to sign the watch out.
 */

/**
 * @typedef {object} BillingBackend What the app gives a store's adapter.
 * @property {() => Promise<object>} fetchPlan
 * @property {(receipt: string) => Promise<object>} sendReceipt Answers with the plan.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<object>} getPlan The server's CoachPlan.
 * @property {() => Promise<Object<string, Object<string, string>>>} getPrices The store's own
 *     wording of each price, by tier and period.
 * @property {(tier: string, period: string) => Promise<object|null>} purchase The new plan, or null
 *     when the user cancels. Rejects when the store fails.
 * @property {() => Promise<object|null>} restore Null when the store knows of no purchase.
 * @property {(listener: (plan: object) => void) => () => void} onChange
 */

/**
 * @typedef {object} PushBackend What the app gives a push vendor's adapter.
 * @property {(pushToken: { token: string, platform: string }) => Promise<void>} storePushToken
 *
 * @typedef {object} PushService
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<string|null>} getToken
 * @property {() => Promise<void>} registerToken Stores the token through the backend.
 * @property {(listener: (message: Message & { tapped: boolean }) => void) => () => void} onMessage
 */

export {};
