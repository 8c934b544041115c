/** "Route 3": a name to offer that none of `items` has. */
export function freeName (noun, items) {
  const taken = new Set(items.map(({ name }) => name))
  let number = items.length + 1
  while (taken.has(`${noun} ${number}`)) number++
  return `${noun} ${number}`
}
