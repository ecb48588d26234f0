# Each label is a pattern for a whole text or spoken label. Maestro types only ASCII on Android.
appId: org.lawreader.app
---
- launchApp:
    clearState: true
- tapOn: 我已了解
- assertVisible: 民法典，1260.*

- tapOn: 搜索
- tapOn: 搜索法条|关键词、条号或问题
- inputText: '1077'
- tapOn: 第一千零七十七条，.*

- tapOn: 下一条
- assertVisible: 第一千零七十八条

- setOrientation: LANDSCAPE_LEFT
- assertVisible: 第一千零七十八条
# On its side the Reader has no tab bar, so the star is the only 收藏.
- tapOn: 收藏
- assertVisible: 取消收藏
- setOrientation: PORTRAIT

- tapOn: 分享
- assertVisible: 《中华人民共和国民法典》.*
- runFlow:
    when:
      platform: Android
    commands:
      - back

- stopApp
- launchApp
- tapOn: 收藏
- assertVisible: 第一千零七十八条，.*
