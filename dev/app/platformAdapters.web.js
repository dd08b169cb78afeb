// The adapters in platformAdapters.native.js have one file for iOS and one for Android. A browser
// never loads them, but its development bundle still resolves every `require`.
export {};
