import type { Classes } from "@/types/lexicon";

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  // Said of a person, these are labels.
  harsh: `
    tont*|estúpid*|idiota*|imbécil*|inútil*|patétic*|incompetente*|inept*|torpe*|fracasad*|perdedor*|mediocre*
    feo|fea|gordo|gorda|vago|vaga|flojo|floja|perezos*|débil*|cobarde*|egoísta*|raro|rara|loco|loca|ridícul*
    pesado|pesada|irresponsable*|incapaz|incapaces|insoportable*|insuficiente|inferior|invisible|insignificante
    mentiros*|hipócrita*|cruel*|tóxic*|maleducad*|groser*|desagradecid*|desconsiderad*|inmadur*|arrogante*
    falso|falsa|falsos|falsas|asqueros*|defectuos*|pendej*|bolud*|gilipollas|cabrón|burro|burra|manipulador*|impostor*
    fracaso|desastre|carga|estorbo|fraude|basura|mierda|porquería|monstruo|cero_a_la_izquierda|caso_perdido|hazmerreír|bicho_raro
  `,
  poor: `
    mal|malo|mala|malos|malas|pésim*|terrible*|horrible*|fatal|peor|injust*|imposible|absurd*|inaceptable
    imperdonable|humillante|vergonzos*|pesadilla|infierno|catástrofe|pérdida_de_tiempo|falta_de_respeto
  `,
  // Ordinary adjectives, which judge only as a predicate: "es difícil", "no soy lista".
  graded: `
    buen|bueno|buena|buenos|buenas|mejor|mejores|difícil|fácil|justo|normal|listo|lista|inteligente*|guap*|bonit*|atractiv*
    fuerte|capaz|digno|digna|importante|interesante|suficiente|perfect*|especial|grave|peligros*|posible|aburrid*
    solo|sola|viejo|vieja|lento|lenta|diferente|perdid*|acabad*|roto|rota|estancad*|preparad*|responsable|sensible
    decepción|vergüenza|problema|error|asco|único|única|demasiado|iguales
  `,
  verdict: "@harsh, @poor",
  calamity: `
    fracas*|suspend*|reprob*|perder*|despedir*|echar*|correr|morir*|dejar*|abandonar*|odiar*|reír*|burlar*|juzgar*|rechazar*
    arruinar*|fallar*|equivocar*|pensar*|creer*|descubrir*|enfadar*|enojar*|empeorar*|quedar*|acabar*|terminar*|olvidar*|cagar*
    poder|ser|conseguir*|lograr*|encontrar*|cambiar*|querer*|perdonar*|pasar*|salir_mal|ir_mal|hacer_el_ridículo|dar_cuenta
  `,
  upset: `
    enfadad*|enojad*|molest*|harto|harta|hartos|hartas|cansad*|decepcionad*|aburrid*|avergonzad*|cabread*|furios*
  `,
  scheming: `
    ignorando*|evitando*|juzgando*|mintiendo*|engañando*|usando*|utilizando*|riendo*|burlando*|ocultando*|aprovechando*
    manipulando*|fingiendo|castigando*|criticando*|hablando_mal|hablando_de_mí
  `,
  quality: `
    talento|futuro|remedio|arreglo|solución|sentido|salida|suerte|amigos|amigas|valor|derecho|voluntad|respeto|fuerza*|vida|ni_idea
  `,
  fear: "miedo|pánico|terror|temor|preocupa|preocupaba|preocupad*|asusta|aterra|angustia|agobia",
};
