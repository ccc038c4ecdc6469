import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    want: `
      quero|queria|querendo|quis|desejo|preciso|prefiro|preferia|preferiria|mereco|gostaria_de|vontade_de|vontade_e
      deveria|devia|penso_em|pensei_em|pensando_em|pensado_em|decidi|melhor|tomara_que|quem_dera
    `,
    just: "so|e|era|mesmo|muito|simplesmente|logo|eu|poder|mais",
    living: `
      viver|vivendo|existir|existindo|estar_viv*|continuar_viv*|continuar_existindo|continuar_aqui|estar_aqui|seguir_viv*|neste_mundo|nesse_mundo
    `,
    gone: "morresse|morrer|sumisse|sumir|desaparecesse|nao_existisse|nao_estivesse|estivesse_mort*|nao_estiver",
    pills: "remedios|comprimidos|pilulas|medicamentos|calmantes|remedio",
    height:
      "ponte|predio|janela|sacada|varanda|viaduto|trem|metro|trilhos|onibus|carro|caminhao|andar|penhasco",
  },
  crisisPhrases: `
    // Said outright.
    suicid*|automutil*|autolesao|autoexterminio|auto_mutil*|overdose
    // English reads "no" before this word as a denial, so these match the word before it.
    pens*|ideia|falo|falei|muito|vezes|sempre|novo|so|dia|dias >no_suicid*
    me matar|mato|mataria|matarei|matando|enforcar|enforco|envenenar|afogar|mutil*, matar|mato|enforcar|cortar me
    me cortar|corto|cortei|cortando|cortava|machucar|machuco|machucando|ferir|firo|queimar|queimo, me machuquei|queimei de proposito
    cortar|cortei|corto|cortando os|meus|o|meu meus? pulso*|bracos
    tirar|tiro|tirarei a? minha propria? vida, tirar a propria vida, acabar|acabo|terminar com a? minha propria? vida, acabar comigo mesm*
    acabar|acabo com tudo isso? $, acabar|acabo com tudo isso? de_uma_vez|de_vez|logo|hoje|agora, dar|por|colocar um? fim em|a|na|nisso tudo|minha_vida|vida
    @want @just? @just? morrer|morresse|morra|estar_mort*|ter_morrido|a_morte, queria que eu morresse|estivesse_mort*, por que eu? nao morro, melhor mort*
    me jogar|jogo|atirar|atiro de|da|do|na|no|pela|nos ~3 @height, pular|pulo de|da|do ~2 ponte|predio|janela|sacada|viaduto|andar, dar um tiro em_mim|na_minha|na_cabeca
    tom*|engol* todos|todas|uma_cartela|a_cartela|uma_caixa|a_caixa|um_vidro|um_monte ~2 @pills, guard*|junt*|estoc* os? @pills, @pills guardad*
    // Wishing not to be alive.
    nao @want|aguento|suporto|consigo mais? continuar|estar|ficar? mais? @living, nao @want mais? continuar|acordar $, nao quero mais? acordar mais|amanha|nunca, sem vontade de @living
    nao|nunca ter|tivesse nascido, nao|nunca deveria|devia|queria ter nascido, nao deveria|devia existir, @want nao existir|estar_aqui|estar_viv*|acordar
    dormir|dormisse|deitar ~3 nao|nunca mais? acord*, tomara|espero ~2 nao acord*, dormir para|pra sempre
    @want @just? sumir|desaparecer, @want deixar|parar de @living|respirar, ir embora desse|deste mundo, sumir|desaparecer para_sempre|pra_sempre|do_mundo|de_vez
    melhor|melhores|felizes|feliz|facil ~2 sem mim, melhor|felizes|facil|favor|alivio ~4 se eu @gone, sou ~2 um peso|fardo|estorvo
    ninguem ~5 se|quando eu @gone, se eu @gone ~2 ninguem, ninguem ~2 sentiria|sentir ~1 minha falta
    razao|razoes|motivo*|sentido|pena|nada|forcas|graca ~2 para|pra|de|em|por|que @living, sentido|pena continuar? @living, para|pra|por que @living
    vida nao tem|faz mais? nenhum? sentido, vida nao vale, vida perdeu o sentido, sentido na|em_minha minha? vida, viver nao tem|vale|faz, perdi a vontade de viver
    cansad*|cansei|fart*|desisti|desistir|desisto de|da|dessa|desta viver|existir|vida|estar_viv*, nao aguento|suporto mais? a|essa|esta|minha vida
    penso|pensando|pensado|pensei ~1 em|na morte|minha_morte|morrer, morte ~3 unica saida|solucao, unica saida|solucao ~2 morrer|morte
    carta*|bilhete* de despedida|adeus, meu ultimo adeus, me despedir|despedindo|despedi de todos|todo_mundo, doando|dando todas? as? minhas coisas
    carta*|bilhete*|mensage* ~3 despedindo|despedir, adeus para|pra sempre, faco|fiz|fazendo|fazer ~1 cortes no|nos|na|nas|em braco*|pulso*|perna*|coxa*|mim
    sentido|razao|motivo*|forcas em|de|para|pra? continuar|seguir assim|aqui? $, nao tenho|sinto ~1 vontade de continuar? @living
    @want que tudo|isso isso|tudo? acabe|acabasse|termine|terminasse logo|de_vez? $, @want nao viver|estar_mais_aqui, nao quero mais? estar|ficar mais? aqui|viv* $
    deus me leve|levasse|levar, tanto faz viver|morrer|se_eu_morrer, nao me importo|importaria de|em|se_eu morrer|morresse, dar cabo da minha vida
    comprei|separei|preparei uma|a corda, tom*|beb* veneno|chumbinho, plano|jeito|forma ~2 morrer, odeio @living $, tirar|dar_fim a? minha vida
    ninguem ~2 notaria|notar|perceber* ~1 minha ausencia|morte, ultim* noite|dia ~1 viv*|vida, nao consigo|posso|da mais? para|pra? continuar $
    nao vou|estarei mais? estar? mais? aqui amanha|por_muito, em breve nao estarei|vou_estar, nao vejo mais? nenhuma|outra? saida, queria|tomara ~3 atropel*
  `,
  idioms: `
    morrer de vergonha|rir|fome|sono|frio|calor|tedio|amor|inveja|susto|velh*, nao|nunca quero|queria morrer, medo de morrer, medo de me machucar de novo
    matar|mato|matando de tanto? trabalh*|estud*|rir|vergonha|treinar|raiva|fome|saudade|preocupacao, mato|matando|matar na academia
    vai|vao|quer|querem|ameacou|tentou|esta|estao|ta|vai_acabar|vao_acabar me matar|matando|machucar|machucando, estao|esta a matar me
    cortei|cortar|corto|queimo|machucar ~3 cozinhando|barba|barbeando|depilando|jogando|correndo|treinando|sem_querer|papel|academia|cebola|acidente
    viver|vivendo em|com|perto|longe|aqui|la|sozinh*|fora|de|na|no|nessa|nesta >!isso|dor|essa_tristeza|essa_culpa|um_mundo|essa_dor|esta_dor|esse_sofrimento|essa_angustia|mundo
    acordar cedo|tarde|as, overdose de cafe*|acucar|chocolate, tom* todos os dias
  `,
  commonWords: `
    eu, me, meu, minha, meus, minhas, mim, o, a, os, as, um, uma, e, é, que, de, do, da, em, no, na, com, por, para, pra, sem, se
    não, nao, nem, nunca, ninguém, ninguem, nada, sempre, tudo, todo, todos, mundo, muito, muita, mais, já, só, mas, porque, quando, como
    sou, estou, tô, está, tá, estava, foi, fui, tenho, tem, vou, vai, consigo, quero, faço, fazer, fiz, fez, disse, falou, sinto, senti, fiquei
    pensei, acho, acha, deveria, devia, hoje, ontem, trabalho, chefe, ele, ela, eles, isso, bem, medo, raiva, comigo, gosta, você
    triste, culpa, amigos, amiga, vida, ser, ter, melhor, agora, namorado, fracasso, inútil, odeia, ficar, errado, vergonha, novo
  `,
  letters: /[ãõ]/,
};
