# Needs an English device, and a build that points at a fresh `errand demo --lan`.
appId: vn.errand.app
---
- launchApp:
    clearState: true
- tapOn: '090 123 4567'
- inputText: '0912345678'
- hideKeyboard
- tapOn: Send code
- assertVisible: Enter your code
- inputText: '000000'
- assertVisible: Nice to meet you
- inputText: Linh
- tapOn: Get started
- assertVisible: What do you need\?
