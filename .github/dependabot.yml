version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: monthly
    cooldown:
      default-days: 7
    groups:
      react-native:
        patterns: ['*react*']
      others:
        patterns: ['*']
        exclude-patterns: ['*react*']
