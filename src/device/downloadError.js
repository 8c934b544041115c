// Shaped like the store's other server errors, so that a 401 is refreshed and a refusal names its cause.
export function downloadError (status, text) {
  const error = Object.assign(new Error(`The server refused the download (${status})`), { status })
  try {
    const { code, message = error.message } = JSON.parse(text)
    return Object.assign(error, { code, message })
  } catch {
    return error
  }
}
