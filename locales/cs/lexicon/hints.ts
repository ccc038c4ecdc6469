import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  @other @inner? @inner? @inner? @minding, mě|mně|mnou|mi|mu|jí|jim @inner? @inner? @minding, @minding se|si? mě|mnou|mi|o_mně|na_mě|jim|mu|jí
  určitě|asi|nejspíš|zřejmě @inner? @inner? @minding, myslí si, si @inner? myslí|pomyslí, si ~2 budou|bude myslet, budou|bude si ~2 myslet
  nemá|nemají ~2 rád|ráda|rádi, má|mají mě @adverb? za|dost|plné_zuby, mě @adverb? má|mají za|dost, jsem jim|mu|jí|všem @degree? ukraden*|jedno|lhostejn*
  určitě|asi @be|se na mě naštvan*|zlobí, schválně|naschvál|za_mými_zády, smějí se mi, se mi smějí, stydí se za mě, se za mě stydí
  nikdy ~2 nemiloval*|nechtěl*|nerespektoval*
`;

export const PREDICTION = `
  @calamity, nikdy|vždycky|navždy @inner? @inner? @inner? @will, @will ~2 @verdict|sám|sama|smát|hůř
  co když, do konce života, navždy|navždycky
`;

export const BLAME = `
  moje|má|jeho|její|jejich|tvoje vina|chyba, mou|mojí vinou, kvůli mně, můžu|můžou|může|mohu si? za to, za to ~1 můžu|může|můžou|mohu
  jsem ~2 @ruined, @ruined jsem, vyčítám si, kdybych
`;

export const SHOULD = `
  @should bych|by|bychom, bych|by @clitic? @should, musím @adverb? být|všechno, nesmím
  @should jsem ~2 *at|*it|*et|*ět|*out|*íct|být|jít|mít, mohl|mohla jsem ~2 víc|líp|lépe|dřív
`;

export const LABEL = `
  @be to? @adverb? @degree? @degree? @harsh|@insult, jsem @adverb? @degree? @degree? špatn*|hrozn*|příšern*|mizern* >!den|spal*
  nejsem @adverb? dost|dostatečně|nic, za nic nestojím, nestojím za nic, nemám na to, na to nemám, co jsem to? za
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, @will`,
    absolute:
      "vždy|vždycky|nikdy|všichni|všechno|nikdo|nikoho|nikomu|nic|pořád|furt|neustále|pokaždé|každý",
    label: LABEL,
    blame: BLAME,
    should: `${SHOULD}, musím`,
  },
  guesses: `
    ${MIND_READING}
    určitě|asi|možná|nejspíš|zřejmě|pravděpodobně|očividně|cítím|myslím|tuším
    zdá|zdálo se, mám|měl*_jsem pocit|dojem, přijde|připadá mi, prostě to? vím, vypadá* to? že|jako
  `,
  harm: `
    @assault mě|mi|nás|nám|děti|syna|dceru|do_mě, mě|mi|nás|nám @adverb|@time? @adverb? @assault, vyhrožuje|vyhrožoval*
    znásiln*|zbit*|týrán*|týran*|zneužit*|napaden*|násilí|násiln*, facku|pěstí, vztáhl* na mě ruku, hodil*|hází po mně, po mně hodil*|hází
    chytil*|držel* ~1 pod krkem, zamyká|zamkl* mě, mě zamyká|zamkl*, ublíží|ubližuje mi, mi ublíží|ubližuje
    bojím se o svůj? život, bojím se jít|vrátit domů, sahá|sahal* na mě, proti mé|mojí vůli
  `,
  notHarm: `
    napadl*|napadla mě myšlenka|otázka|věc, mě napadla myšlenka|otázka|věc, bije mi srdce, mi bije srdce, nutí mě to, to mě nutí
    déšť|počasí|situace|nemoc mě donutil*|přinutil*, pěstí do stolu, jako facku
  `,
};
