const ABNORMAL_CLOSURE = 1006

export function openSocket (url, { onOpen, onMessage, onClose }) {
  const socket = new WebSocket(url)
  socket.onopen = () => onOpen()
  socket.onmessage = event => onMessage(event.data)
  socket.onclose = event => onClose(event.code ?? ABNORMAL_CLOSURE)

  return {
    send (text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text)
    },
    close: () => socket.close()
  }
}
