// The numbers are from a block that Germany keeps free for fiction.
const contact = (name, role, extension, email) => ({
  name,
  role,
  phone: `+49 69 90009 ${extension}`,
  email,
});

export const PROJECTS = [
  {
    fields: {
      name: "Boiler house, Lindenhof School",
      number: "P-2041",
      customerName: "Lindenhof School",
      address: "Lindenallee 12, 60385 Frankfurt am Main",
      lat: 50.1281,
      lng: 8.7082,
    },
    scene: "boiler",
    contacts: [
      contact("Martin Keller", "Caretaker", 101, "keller@lindenhof.example"),
      contact("Sabine Roth", "Head of administration", 102, "roth@lindenhof.example"),
    ],
    documents: {
      "Site rules": [
        "Sign in at the caretaker's lodge.",
        "No drilling between 08:00 and 09:30.",
        "Hot work needs a permit and a fire watch.",
      ],
      "Commissioning checklist": [
        "Flush the circuits and fill with treated water.",
        "Hold 4 bar for two hours.",
        "Set the heating curve and show the caretaker.",
      ],
    },
    activities: [
      "Fitted flow and return pipes",
      "Set the buffer tank",
      "Pressure test",
      "Insulated the manifold",
    ],
    materials: [
      [7.5, "m", "Copper pipe 28 mm"],
      [6, "pcs", "Press elbow 90°, 28 mm"],
      [2, "pcs", "Ball valve DN 25"],
      [4, "m", "Pipe insulation 30 mm"],
    ],
    remarks: [
      "East wing circuit connected and tested at 4 bar. No loss of pressure.",
      "The old shut-off valve had seized and was replaced, as agreed with Mr Keller.",
      "Manifold mounted and labelled. The electrician has yet to wire the pumps.",
      "System flushed and filled. Radiators on the second floor bled.",
    ],
  },
  {
    fields: {
      name: "Solar roof, Café Morgenrot",
      number: "P-2044",
      customerName: "Morgenrot GmbH",
      address: "Mühlgasse 7, 60486 Frankfurt am Main",
      lat: 50.1236,
      lng: 8.6391,
    },
    scene: "roof",
    contacts: [contact("Amélie Durand", "Owner", 201, "amelie@morgenrot.example")],
    documents: {
      "Working at height": [
        "Check the scaffold tag before each shift.",
        "Stop work in frost or strong wind.",
        "Keep the terrace below closed off.",
      ],
    },
    activities: [
      "Set roof hooks",
      "Mounted rails",
      "Laid and clamped modules",
      "Ran string cables",
    ],
    materials: [
      [12, "pcs", "Roof hook, stainless"],
      [8.5, "m", "Mounting rail"],
      [3, "pcs", "Module 440 Wp"],
      [25, "m", "Solar cable 6 mm²"],
    ],
    remarks: [
      "First row on the south side is complete. Three cracked tiles replaced.",
      "Strings measured and within tolerance. Roof entry sealed.",
    ],
  },
  {
    fields: {
      name: "Switchgear, Hall 3",
      number: "P-2047",
      customerName: "Nowak Logistik",
      address: "Am Osthafen 40, 60314 Frankfurt am Main",
    },
    scene: "cabinet",
    contacts: [
      contact("Paweł Nowak", "Site manager", 301, "p.nowak@nowak-logistik.example"),
      contact("Ines Böhm", "Accounts", 302, "invoices@nowak-logistik.example"),
    ],
    documents: {},
    activities: [
      "Mounted cable trays",
      "Wired the distribution board",
      "Insulation and loop tests",
    ],
    materials: [
      [35, "m", "Cable NYM-J 5 × 2.5"],
      [6, "pcs", "Circuit breaker B16"],
      [9, "m", "Cable tray 200 mm"],
    ],
    remarks: [
      "Loading gates 1 to 4 now run on the new board.",
      "Waited 40 minutes for the forklift lane to be cleared. Circuits labelled.",
    ],
  },
  {
    fields: {
      name: "Heat pump, Weiß residence",
      number: "P-2036",
      customerName: "Helga and Otto Weiß",
      address: "Kastanienweg 3, 61118 Bad Vilbel",
    },
    endedDaysAgo: 16,
    scene: "boiler",
    contacts: [contact("Helga Weiß", "Owner", 401, "helga@weiss.example")],
    documents: {},
    activities: ["Removed the oil boiler", "Set the outdoor unit", "Connected the cylinder"],
    materials: [
      [5, "m", "Insulated twin pipe DN 32"],
      [4, "pcs", "Vibration damper"],
      [10, "l", "Frost protection"],
    ],
    remarks: ["Wall opening drilled and sealed.", "Trial run without faults. Controls explained."],
  },
];
