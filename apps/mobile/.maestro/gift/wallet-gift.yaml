# Needs an English device in the service area or with location off, and a build that points at a fresh `errand demo --lan`.
appId: vn.errand.app
---
- launchApp:
    clearState: true
- scrollUntilVisible:
    element: '.*Customer.*'
- tapOn: '.*Customer.*'
- tapOn: Send a gift
- tapOn: Thanks
- tapOn: Add Da Lat oolong tea
- tapOn: Continue
- tapOn: '.*Công ty.*'
- tapOn:
    id: dropoff-name
- inputText: Mai
- tapOn:
    id: dropoff-phone
- inputText: '0905550142'
- hideKeyboard
- scrollUntilVisible:
    element: Suggest a wish
- tapOn: Suggest a wish
- tapOn: '.*Thank you for always being there.*'
- tapOn: Review
- scrollUntilVisible:
    element: '.*Balance 2,000,000.*'
- tapOn: Find courier.*
- assertVisible: Finding a courier|Courier accepted|.*from the shop
