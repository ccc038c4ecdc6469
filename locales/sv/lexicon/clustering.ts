import { stemmer } from "@orama/stemmers/swedish";

import type { ClusteringRules } from "@/types/lexicon";

export const clustering: ClusteringRules = {
  stopWords: `
    jag|en|ett|det|den|detta|här|att|och|men|som|är|var|vara|har|hade|ha|ska|skulle|kommer
    så|sådan|sådant|väldigt|helt|riktigt|verkligen|bara|ju|väl|ändå|ens|alls|liksom|typ|faktiskt|egentligen|totalt|total|jävla|himla|nu|@guess
    ^ jag tror|tycker|vet|känner >att, det känns som om?, jag är rädd för? >att, jag känner mig
  `,
  synonyms: {
    "inte något": "inget|ingenting",
    allt: "allting",
    alltid: "jämt|ständigt, hela tiden, varje gång",
    inte: "ej",
    "inte någonsin": "aldrig",
    dum: "korkad|dumma|dumt",
    misslyckad: "misslyckande|förlorare|loser",
    förstör: "förstöra|förstörde|förstört|sabbar|sabba|sabbade|sabbat",
    gillar: "tycker om",
    tillräckligt: "<bra nog",
    gör: "göra|gjorde|gjort",
    blir: "bli|blev|blivit",
    får: "få|fick|fått",
    min: "mitt|mina",
  },
  stem: stemmer,
};
