# Needs an English device in the service area or with location off, and a build that points at a fresh `errand demo --lan`.
appId: vn.errand.app
---
- launchApp:
    clearState: true
- scrollUntilVisible:
    element: '.*Customer.*'
- tapOn: '.*Customer.*'
- tapOn: Deliver
- tapOn: '.*Medium \(M\).*'
- tapOn:
    id: weight
- inputText: '1.5'
- tapOn: Continue
- tapOn: '.*Pick up where\?.*'
- inputText: ben thanh
- tapOn: '.*Chợ Bến Thành.*'
- tapOn: '.*Công ty.*'
- tapOn:
    id: dropoff-name
- inputText: Mai
- tapOn:
    id: dropoff-phone
- inputText: '0905550142'
- hideKeyboard
- tapOn: Review
- scrollUntilVisible:
    element: '.*The sender pays at the pick-up.*'
- tapOn: '.*The sender pays at the pick-up.*'
- tapOn: Find courier.*
- assertVisible: Finding a courier|Courier accepted|.*from the pick-up
