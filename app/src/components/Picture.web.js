// React Native's Image would decode every photo at once and at full size, also those out of sight.
const Picture = ({ uri, label, resizeMode }) => (
  <img
    src={uri}
    alt={label}
    decoding="async"
    draggable={false}
    style={{ position: "absolute", inset: 0, width: "100%", height: "100%", objectFit: resizeMode }}
  />
);

export default Picture;
