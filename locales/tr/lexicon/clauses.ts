import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

export const clauses: ClausePatterns = {
  // A finite verb closes its clause. It is not among `ends`, which would tie two thoughts into one.
  starts:
    "<@finite|@me_kızgın|benim_yüzümden @opening, ama|fakat|ancak|çünkü|oysa|halbuki|keşke|bu_yüzden, <!ben|artık|beni|bana|hiç|zaten|@guess kimse|herkes >beni|bana|benden",
  ends: `
    @converb, *ğı|*ği|*ğu|*ğü|*ğım|*ğim|*ğum|*ğüm için|zaman|halde
    *dan|*den|*tan|*ten sonra >@degree|kendimi|@feeling
  `,
  dependentEnds: "@conditional >!diye|bile|da|de|ne",
  joiners:
    "ve|ama|fakat|ancak|çünkü|oysa|halbuki|bu_yüzden|o_yüzden|ayrıca, ^ sonra",
  keepTogether: `
    // Words that are tacked on after the verb.
    @finite @guess|artık|işte|ben|ya|acaba|zaten|yine|hep|hiç|asla|böyle|@me $
    ^ @when|yarın|açıkçası|tabii|@guess, ne yapsam|yaparsam|yapsam_da
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners:
    "keşke|sanki|bence|eminim|korkarım, bana öyle geliyor ki, demek|belli ki",
  leadIns:
    "düşündüm|düşünüyorum ki, kendi_kendime|içimden dedim ki?, aklımdan geçen şu|şuydu, ilk düşüncem şu|şuydu? oldu?, şöyle|şunu düşündüm",
  speechOpeners: "dedi|diyor|dediler ki",
  thoughtClosers: `
    gibi|gibime hisse*|geliyor|geldi, gibiyim
    @reported düşündüm|düşünüyorum|düşünüyordum|düşünmeye_başladım|hissettim|hissediyorum|sandım|sanıyorum|sanmıyorum|biliyorum
  `,
  leadOuts: `
    diye düşündüm|düşünüyorum|düşünüyordum|düşünmeye_başladım|düşünüp_duruyorum|düşünüp_durdum|geçirdim|geçti içimden|aklımdan?
    diye içimden|aklımdan geçirdim|geçti, dedim kendi_kendime|içimden|kendime, diye >@fearing|@degree_@fearing
  `,
  speechClosers: `
    dedi|dediler|demiş|diyor|diyorlar >!ki
    diye bağırdı|sordu|yazdı|yazmış|azarladı|kızdı|söylendi|mesaj_attı|cevap_verdi
    @reported söyledi|söylediler|söylüyor|söyledim|yazdı|açıkladı|belirtti|bildirdi|anlattı|öğrendim|duydum
  `,
};
