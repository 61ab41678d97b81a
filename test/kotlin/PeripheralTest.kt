import kotlin.system.exitProcess

private var hasFailed = false

/** A test also fails if it leaves a timer behind. */
private fun test(name: String, body: FakePlatform.() -> Unit) {
  runCatching { check(FakePlatform().apply(body).timers.isEmpty()) { "A timer is left" } }
    .onSuccess { println("ok    $name") }
    .onFailure {
      hasFailed = true
      println("FAIL  $name\n      $it")
    }
}

fun main() {
  advertising()
  centrals()
  notifications()
  exitProcess(if (hasFailed) 1 else 0)
}

private fun advertising() {
  test("the advert waits for the service, which is registered once") {
    start("Ada")
    expect("open server")
    server.onServiceAdded(null)
    onAdvertStarted(null)
    peripheral.stopAdvertising()
    start("Bo")
    expect("advertise Ada", "Ada: done", "stop advertising Ada", "advertise Bo")
  }

  test("a restart while the service is being added advertises only the new text") {
    start("Ada")
    start("Bo")
    server.onServiceAdded(null)
    expect("open server", "Ada: stopped", "advertise Bo")
  }

  test("after a close during open, the old server's callbacks change nothing") {
    start("Ada")
    val old = server
    peripheral.close()
    start("Bo")
    old.onServiceAdded(null)
    old.onServiceAdded("addService 133")
    old.onLost()
    expect("open server", "Ada: closed", "close server", "open server")
  }

  test("a refused service is tried afresh at the next start") {
    start("Ada")
    server.onServiceAdded("addService 133")
    start("Ada")
    expect("open server", "Ada: addService 133", "close server", "open server")
  }

  test("switching Bluetooth off ends everything, and the next start registers again") {
    startWith("A")
    send("A", "one")
    expect("notify A one")
    server.onLost()
    expect("stop advertising Ada", "A unsubscribed", "one: closed", "close server")
    send("A", "two")
    start("Ada")
    expect("two: closed", "open server")
  }
}

private fun centrals() {
  test("the frame limit follows the MTU, and is 512 while that is unknown") {
    startWith()
    server.centrals.onMtuChanged("A", 185)
    server.centrals.onSubscribe("A")
    server.centrals.onSubscribe("B")
    expect("A subscribed, limit 182", "B subscribed, limit 512")
    server.centrals.onDisconnected("A")
    server.centrals.onSubscribe("A")
    expect("A unsubscribed", "A subscribed, limit 512")
  }

  test("frames pass only to and from a subscriber, and only up to 512 bytes") {
    startWith("A")
    check(server.centrals.onWrite("A", ByteArray(512)))
    check(!server.centrals.onWrite("A", ByteArray(513)))
    check(!server.centrals.onWrite("headphones", ByteArray(1)))
    send("headphones", "one")
    server.centrals.onDisconnected("headphones")
    expect("A wrote 512", "one: unsubscribed")
  }
}

private fun notifications() {
  test("a refusal fails one frame, and the next goes out") {
    startWith("A")
    refusedFrames += "two"
    listOf("one", "two", "three").forEach { send("A", it) }
    expect("notify A one")
    repeat(2) { server.centrals.onNotificationSent("A") }
    expect("one: done", "two: refused", "notify A three", "three: done")
  }

  test("a late confirmation does not settle another central's frame") {
    startWith("A", "B")
    send("A", "one")
    send("B", "two")
    timers.single()()
    server.centrals.onNotificationSent("A")
    expect("notify A one", "one: timeout", "notify B two")
    server.centrals.onNotificationSent("B")
    expect("two: done")
  }

  test("a disconnection mid-queue fails that central's frames, and no others") {
    startWith("A", "B")
    send("A", "one")
    send("B", "two")
    send("A", "three")
    expect("notify A one")
    server.centrals.onDisconnected("A")
    server.centrals.onNotificationSent("B")
    expect("A unsubscribed", "three: disconnected", "one: disconnected", "notify B two", "two: done")
  }
}
