import { formatCalendarDate } from "../../../src/domain/dates";

const FIRST_NAMES = `Amira Charlotte Clara Elif Emilia Frieda Greta Hannah Ida Johanna Juna Leonie Linh Luisa Maja
  Marlene Nele Noor Olivia Paula Romy Sofia Svenja Yasmin Zoë Anton Ben Can David Elias Felix Finn
  Henri Ilyas Jakob Jonas Karl Kofi Leon Luca Mateo Moritz Niklas Noah Oskar Paul Piotr Samuel
  Theo Yusuf`.split(/\s+/);
const LAST_NAMES = `Arslan Bauer Becker Böhm Brandt Çelik Dietrich Engel Fischer Franke Graf Haddad Hartmann Hoffmann
  Ivanova Jäger Jung Kaya Klein Kowalski Krüger Lange Lehmann Lorenz Mensah Müller Neumann Nguyen Nowak O’Brien Öztürk
  Petrović Richter Rossi Schäfer Schneider Schulz Seidel Thiel Ulrich Vogel Wagner Winter
  Wolf Yılmaz Ziegler Zimmermann`.split(/\s+/);
const PARENT_NAMES = ["Sabine", "Thomas", "Aylin", "Michael", "Katrin", "Daniel", "Maria", "Stefan"];

function createContacts(random, lastName, index) {
  return [
    { kind: "guardian", label: "", value: `${random.drawItem(PARENT_NAMES)} ${lastName}` },
    // The German regulator reserves this range for fiction.
    { kind: "phone", label: "", value: `030 23125 ${random.drawInteger(100, 999)}` },
    { kind: "email", label: "", value: `family${index + 1}@mail.example` },
  ];
}

/** The class starts with namedStudents, whose fields replace the generated ones. */
export function createDemoClass(random, { classLabel, age, size, namedStudents = [] }) {
  const offset = random.drawInteger(0, 1000);
  return Array.from({ length: size }, (_, index) => {
    // The strides are coprime to the lists' lengths, so no name repeats within a class.
    const firstName = FIRST_NAMES[(offset + index * 27) % FIRST_NAMES.length];
    const lastName = namedStudents[index]?.lastName ?? LAST_NAMES[(offset + index * 5) % LAST_NAMES.length];
    const birthDate = new Date(new Date().getFullYear() - age - 1, 0, random.drawInteger(1, 365));
    return {
      id: `student-${classLabel.toLowerCase()}-${index + 1}`,
      firstName,
      lastName,
      classLabel,
      dateOfBirth: formatCalendarDate(birthDate),
      photoVersion: random.drawChance(0.7) ? "1" : undefined,
      contacts: createContacts(random, lastName, index),
      ...namedStudents[index],
    };
  });
}
