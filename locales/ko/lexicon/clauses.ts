import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

const ENDING = "@close|@link";

export const frameWords = {
  occurs: `
    들었|났|스쳤|떠올랐|했 ${ENDING}
    든다|들어|들어요|듭니다|들어서|들고|들면서|드니까|드는데|들더라|들더라고요|한다|해요|하니|하니까|하면
  `,
  says: `
    했|하셨|말했|말씀하셨|그랬|그러셨|물었|물어봤|소리쳤|소리질렀|화냈|혼냈|혼났|들었|지적했|욕했|놀렸|잔소리했|통보했|말을들었|문자가왔|연락이왔 ${ENDING}
    해서|하셔서|말해서|그래서|하더라|하더라고요|한다|해요|합니다|하신다|하는데|하길래|말한다|하네요
  `,
};

// No rule here depends on a space, unless its ending is also a common syllable.
export const clauses: ClausePatterns = {
  starts: `
    <@finite @opener, # <@loose @opener >!가|는
    # <@finite|@loose 난|내|제|왜|다|또|나|더 #
  `,
  ends: `
    @finite >!@continuation|@opener
    @finite # >!@opener|싶|하는|하고|라는|라고|생각|봐|보다|보여|보였|주|줬|했|버|난|내|제|왜|또|나
    @past|있|없|같|않|싶 고 >!요|싶|있|생각|말, 는데|은데|인데|한데|지만|니까|더니|길래|느라 도|요|고? >!도|요|고
    @joined 서 >!는|도|야|요|그런|그래|인지|라도|류|비스|울|로, 면서 >!도
    <!다|라|냐|자|려|최|사|광|보|참|재|신|창|경|충|해|말 고 # >!싶|있|계|나서|말|보니|생각
    고 나서, @feeling 하|스럽|럽|롭|나? 고 >!싶|있
    까 봐|봐서, 까 >@fear|@degree_@fear
    @poor|@harsh 야|다 # >!@continuation|@opener
    거야|이야|싫어해|미워해|못해|안돼|안해|무시해|실패자야|바보야|뭐야 >!@continuation|@opener|돼|되|겠|기
    때문에|바람에|탓에|때 >@feeling|@degree_@feeling
  `,
  // A comma after a topic or a condition divides next to nothing.
  dependentEnds: "면|어도|해도|아도|는|은 $",
  joiners: "@conjunction",
  keepTogether: `
    대해서|위해서|통해서|의해서|혼자서|어째서|어떻게해서, 아무리 ~6 도
    // A word's first syllable is no ending: "생일을 까먹었어", "사람들이 다른".
    # 다|까|어|아|요|야|네|음|지|고|서, 까먹|다들|다른|다시|다음|다이어트|야근|요즘
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: "내|제 생각엔|생각에는, 아무래도|어쩌면",
  leadIns: "^ 속으로, ^ 그때? 든|떠오른 생각은",
  speechOpeners: "",
  thoughtClosers: `
    <는|단|란|런 생각|느낌 이|만|도? @degree? @occurs, 고|게 느껴졌|느꼈 ${ENDING}
    고 생각 해|해요|한다|합니다 >!도|서|요|야|면, <까|나|가|구나 싶 다|어|어요|습니다
  `,
  leadOuts: `
    <다|까|나|지|야|어|냐 고|하고 생각 했 ${ENDING}
    <다|까|나|지|야|어|냐 고|하고 생각 하니|하니까|해서|하면
    <!아니|려 이? 라고 생각 했 ${ENDING}
    <다|까|나|지|야|어|냐|가 는|하는|싶은 생각 이|만|도|을|에? @degree? @occurs
    <!아니 이? 라는 생각 이|만|도|을? @degree? @occurs
    <다|까|지|야 는|하는 생각에, <!아니 이? 라는 생각에
    <까|나|다|가|지 싶었 ${ENDING}, <까|나|다|가|지 싶어서
  `,
  speechClosers: `
    다고|라고|냐고|자고|다는|라는|다며|라며 나한테|나에게|저한테|저에게|내게? @degree? @says
  `,
};
