appId: app.windway
---
- launchApp:
    clearState: true
    clearKeychain: true
- openLink: "exp+windway://expo-development-client/?disableOnboarding=1&url=${METRO_URL}"
- tapOn:
    text: "Open"
    optional: true
- extendedWaitUntil:
    visible: "Continue as guest"
    timeout: 120000
