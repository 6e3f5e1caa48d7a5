/** Five decimals are about a metre. The point stays in every language, as maps read it. */
export default function coordinates({ lat, lng }) {
  return [lat, lng].every(Number.isFinite) ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : null;
}
