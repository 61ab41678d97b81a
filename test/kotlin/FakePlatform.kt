import app.foyer.bluetooth.core.Cancel
import app.foyer.bluetooth.core.Centrals
import app.foyer.bluetooth.core.Completion
import app.foyer.bluetooth.core.GattServer
import app.foyer.bluetooth.core.Peripheral
import app.foyer.bluetooth.core.PeripheralListener
import app.foyer.bluetooth.core.Platform
import app.foyer.bluetooth.core.ServiceUuids
import java.util.UUID

/** Stands on both sides of a `Peripheral`, and logs all that it does. */
internal class FakePlatform : Platform, PeripheralListener {
  val peripheral = Peripheral(this, this)
  val timers = mutableListOf<() -> Unit>()
  val refusedFrames = mutableSetOf<String>()
  lateinit var server: Server
  lateinit var onAdvertStarted: Completion
  private val log = mutableListOf<String>()

  inner class Server : GattServer {
    lateinit var centrals: Centrals
    lateinit var onServiceAdded: Completion
    lateinit var onLost: () -> Unit

    override fun open(centrals: Centrals, onServiceAdded: Completion, onLost: () -> Unit) {
      this.centrals = centrals
      this.onServiceAdded = onServiceAdded
      this.onLost = onLost
      log += "open server"
    }

    override fun sendNotification(central: String, frame: ByteArray): String? {
      if (String(frame) in refusedFrames) return "refused"
      log += "notify $central ${String(frame)}"
      return null
    }

    override fun close() {
      log += "close server"
    }
  }

  override fun newGattServer(uuids: ServiceUuids) = Server().also { server = it }

  override fun advertise(service: UUID, text: String, onStarted: Completion): Cancel {
    onAdvertStarted = onStarted
    log += "advertise $text"
    return { log += "stop advertising $text" }
  }

  override fun schedule(delayMs: Long, work: () -> Unit): Cancel {
    timers += work
    return { timers -= work }
  }

  override fun onSubscribe(central: String, frameLimit: Int) {
    log += "$central subscribed, limit $frameLimit"
  }

  override fun onFrame(central: String, frame: ByteArray) {
    log += "$central wrote ${frame.size}"
  }

  override fun onUnsubscribe(central: String) {
    log += "$central unsubscribed"
  }

  fun start(text: String) =
    peripheral.startAdvertising(ServiceUuids(UUID(0, 1), UUID(0, 2), UUID(0, 3)), text, logged(text))

  fun send(central: String, frame: String) =
    peripheral.send(central, frame.toByteArray(), logged(frame))

  /** Advertises "Ada" to these subscribed centrals, and starts the log afresh. */
  fun startWith(vararg centrals: String) {
    start("Ada")
    server.onServiceAdded(null)
    onAdvertStarted(null)
    centrals.forEach(server.centrals::onSubscribe)
    log.clear()
  }

  /** Exactly this has happened since the last `expect`. */
  fun expect(vararg lines: String) {
    check(log == lines.toList()) { "Expected ${lines.toList()}, got $log" }
    log.clear()
  }

  private fun logged(name: String): Completion = { log += "$name: ${it ?: "done"}" }
}
