import sharp from "sharp";

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join("");

const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const line = (path, colour, width) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const pipe = (path) =>
  line(path, "#7c4524", 26) + line(path, "#c27a48", 18) + line(path, "#eab389", 4);

const gauge = (x, y) =>
  box(x - 38, y - 38, 76, 76, "#3f4448", 38) +
  box(x - 31, y - 31, 62, 62, "#fafafa", 31) +
  line(`M${x} ${y}l16 -18`, "#b91c1c", 4);

const SCENES = {
  boiler: [
    box(0, 0, 1200, 900, "#d9d4c9"),
    repeat(9, (row) => line(`M0 ${row * 90}H1200`, "#c9c3b6", 3)),
    box(0, 770, 1200, 130, "#87847e"),
    pipe("M380 620H1130M380 700H1130"),
    box(100, 170, 310, 640, "url(#steel)", 70),
    box(200, 330, 110, 80, "#23303a", 8),
    box(214, 344, 82, 30, "#8fd6c4", 3),
    repeat(4, (index) => {
      const x = 560 + index * 160;
      const handle = box(x - 8, 478, 84, 18, index % 2 ? "#1d4ed8" : "#c62828", 9);
      return (
        pipe(`M${x} ${index % 2 ? 700 : 620}V0`) +
        box(x - 26, 0, 52, 220, "#3b3d40") +
        box(x - 22, 455, 44, 64, "#b8993f", 8) +
        handle +
        gauge(x, 330)
      );
    }),
  ],
  roof: [
    box(0, 0, 1200, 900, "#a9cdea"),
    box(120, 70, 300, 56, "#f1f6fa", 28),
    box(930, 90, 110, 170, "#8a7468"),
    box(0, 230, 1200, 670, "#7d3522"),
    repeat(14 * 21, (tile) =>
      box(
        (tile % 21) * 60 - (Math.floor(tile / 21) % 2) * 30,
        232 + Math.floor(tile / 21) * 48,
        57,
        45,
        tile % 5 ? "#b0533a" : "#a04930",
        9,
      ),
    ),
    `<g transform="skewX(-8)">`,
    repeat(4, (rail) => line(`M170 ${370 + rail * 130}H1220`, "#cfd4d8", 12)),
    repeat(9, (panel) => {
      const [x, y] = [215 + (panel % 5) * 190, 310 + Math.floor(panel / 5) * 262];
      return (
        box(x, y, 184, 254, "#c3c9ce", 3) +
        repeat(24, (cell) =>
          box(x + 5 + (cell % 4) * 44, y + 5 + Math.floor(cell / 4) * 41, 42, 39, "#16294d"),
        )
      );
    }),
    "</g>",
  ],
  cabinet: [
    box(0, 0, 1200, 900, "#a7adb0"),
    repeat(9, (cable) => line(`M${400 + cable * 48} 0V110`, "#4b4f52", 18)),
    box(230, 90, 740, 770, "url(#steel)", 14),
    box(260, 120, 680, 710, "#53595e", 6),
    repeat(36, (breaker) => {
      const [x, y] = [290 + (breaker % 12) * 52, 210 + Math.floor(breaker / 12) * 220];
      const wire = line(
        `M${x + 24} ${y}q0 -50 18 -64`,
        ["#8a5a2b", "#17191b", "#2f6fd0"][breaker % 3],
        7,
      );
      return (
        wire +
        box(x, y, 49, 120, "#f2f1ec", 4) +
        box(x + 11, y + (breaker % 7 ? 38 : 62), 27, 26, "#23262a", 3) +
        box(x + 7, y + 98, 35, 12, "#f2cf4a")
      );
    }),
  ],
};

const STEEL = `<linearGradient id="steel"><stop stop-color="#9aa1a7"/><stop offset=".35" stop-color="#f1f3f4"/><stop offset="1" stop-color="#858c92"/></linearGradient>`;

const picture = (width, height, view, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${view}">${shapes}</svg>`,
    ),
  );

/** A scene from afar and two close-ups, as JPEGs. */
export const drawPhotos = (scene) =>
  Promise.all(
    ["0 0 1200 900", "470 240 640 480", "80 130 720 540"].map((view) =>
      picture(1200, 900, view, STEEL + SCENES[scene].join(""))
        .jpeg()
        .toBuffer(),
    ),
  );

/** A loop for each letter of the name, never twice quite the same, as a PNG. */
export function drawSignature(name, turn) {
  const loops = [...name].map((letter, index) => {
    if (letter === " ") return "m26 0";
    const isCapital = letter !== letter.toLowerCase();
    const height = isCapital ? 150 : 22 + ((letter.codePointAt(0) * 17) % 60);
    const drift = ((turn + index * 3) % 7) - 4;
    return `c${isCapital ? 90 : 36} ${-height} ${isCapital ? -50 : -12} ${-height} 16 -8q5 ${14 + drift} 14 ${8 + drift}`;
  });
  const stroke = line(`M100 150${loops.join("")}q50 -6 70 -40`, "#1c1917", 3);
  return picture(600, 200, "0 0 600 200", `<g transform="skewX(-14)">${stroke}</g>`)
    .png()
    .toBuffer();
}
