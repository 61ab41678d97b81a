name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  check:
    runs-on: ubuntu-latest
    container: node:20-bookworm
    timeout-minutes: 30
    steps:
      - uses: actions/checkout@v4
      # This runner has no micromamba, so .ci/run must find Kotlin installed.
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - uses: fwilhe2/setup-kotlin@v1
        with:
          version: 2.1.20
      - run: .ci/run
