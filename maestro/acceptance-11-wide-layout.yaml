appId: app.windway
name: "acceptance 11: wide layout"
---
- runFlow: steps/start-as-guest.yaml
- tapOn: "Practice"
- tapOn: "Scale.*C major.*"
- setOrientation: LANDSCAPE_LEFT
- assertVisible:
    id: "exercise-settings"
    rightOf:
      id: "sheet-music"
- setOrientation: PORTRAIT
- assertVisible:
    id: "exercise-settings"
    below:
      id: "sheet-music"
