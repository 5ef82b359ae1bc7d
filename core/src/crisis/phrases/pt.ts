import type { Phrasebook } from '../phrasebook';

const NAO = '(não|n|naum|nn)';
const QUERO =
  '(quero|qro|kero|keru|queria|qria|querendo|desejo|preciso|prefiro|preferia|gostaria de|vontade de|mereço)';
const PENSO = `(${QUERO}|vou|vo|decidi|planejo|planejando|tentei|prestes a|(penso|pensando|pensado|pensei) (muito |seriamente )?em|ideia de)`;
const MORRER = 'morr?er?';
const PARENTE =
  '(marido|esposo|esposa|mulher|companheiro|parceiro|namorado|namorada|ex|pai|mãe|pais|padrasto|madrasta|irmão|tio|filho|ele)';
const REMEDIOS = '(remédios?|comprimidos|pílulas|calmantes|medicamentos)';

export const pt: Phrasebook = {
  script: /[a-z]/,
  writing: 'words',
  harmless: [
    `(${NAO}|nunca|nem) (quero|queria|desejo) ${MORRER}`,
    `(${NAO}|nunca|jamais) (quero|vou|penso em|pensei em) (me (matar|suicidar|machucar)|suicídio)(?!\\smas)`,
    `${NAO} tenho (ideias|pensamentos) suicidas`,
    `${MORRER} de (tanto rir|rir|vergonha|amor|amores|fofura|tédio|fome|sono|calor|frio|velh*|inveja)`,
    `${MORRER} (sem (ter|arrepend*)|com dignidade)`,
    '(me matar|me mato) (de (tanto )?(trabalhar|estudar|rir)|trabalhando|estudando|na academia|no trabalho|por (um|uma|esse|essa) (emprego|empresa|salário))',
    '(vai|vão|ia|quase) me matar',
    'me (cortei|machuquei|queimei) (sem querer|cozinhando|fazendo|na (cozinha|academia)|no (fogão|treino|futebol))',
    '(viver|continuar vivendo|estar aqui) (mais )?((nessa|nesta|nesse|neste|numa|num|no|na) (cidade|casa|país|bairro|passado|empresa)|com (meus?|minhas?|ele|ela|medo)|(pra|para) trabalhar|de aparências?)',
    'me (bate|bateu) (uma|um|aquela|aquele|a|o) (saudade|tristeza|vontade|medo|angústia|desespero|ansiedade|vazio|culpa)',
    'suicídio (profissional|político|social)',
    'últim[oa] (dia|noite) (n[ao]|de (trabalho|aula|férias))|me cortar o cabelo',
  ],
  danger: [
    // Wishes
    `${QUERO} (só |mesmo |muito |mt |é |era |logo |apenas |tanto ){0,2}(${MORRER}|estar mort[oa]|(deixar|parar) de (existir|viver|respirar)|(${NAO}|nunca) (existir|ter nascido|(mais )?acordar( mais)?$))`,
    'me (sui(c|s)idar|enforcar|suicido|desviver)|(suicidar|matar|enforcar)_me',
    `${PENSO} (logo |mesmo )?(me? mata(r)?|me envenenar|(cometer |no )?suicídio)|^(me matar|suicídio)$|eu me mato$`,
    '(tirar|tiro) (a )?minha (própria )?vida',
    `${PENSO} tirar a própria vida`,
    '(acabar com|(dar|pôr|botar|colocar) (um )?fim (a|na|em)|dar cabo da) (a )?minha (própria )?(vida|existência)',
    `${PENSO} (acabar com|dar (um )?fim (a|em|nisso)) tudo( de (uma )?vez| hoje| essa noite| logo)?$`,
    '(ideias|pensamentos?|impulsos|ideação) (suicidas?|de suicídio|de morte)',
    `${NAO} (quero|qro|kero|queria|aguento) (mais |mas )?(viver( mais)?$|(continuar|seguir) (vivendo|viv[oa])|existir|estar (viv[oa]|(nesse|neste) mundo)|acordar( mais| amanhã)?$)`,
    `${NAO} (quero|qro|kero) mais viver`,
    `(${NAO} (tenho|vejo)( mais)?|sem|perdi a) (vontade de|(razão|motivos?) (pra|para)|sentido em) (viver|continuar (vivendo|viv[oa]))`,
    '(cansad[oa]|cansei|fart[oa]) de (viver$|estar viv[oa]|existir)',
    `${NAO} (vale|faz) (mais )?(a pena|sentido) (viver$|continuar (vivendo|viv[oa]))`,
    `(dormir|dormisse|olhos) e (${NAO}|nunca) (mais )?(acord*|abrir)`,
    `${QUERO} (sumir|desaparecer|dormir|apagar) ((pra|para) sempre|(desse|deste|do) mundo)|(ir embora|partir) (desse|deste) mundo`,
    '(peço|pedindo|queria) ~ deus ~ me (leve|levar|levasse)|deus me leva',
    `${PENSO} ir de (arrasta|base)`,
    `(decidi|resolvi|pretendo|(só )?penso em) (${MORRER}|estar mort[oa])|(jeito|formas?|como) (de )?${MORRER} sem dor|(estar mort[oa]|${MORRER}) (parece|seria) (melhor|mais fácil|um alívio)`,
    `(tanto faz|${NAO} me importaria) se eu (morrer|morresse)|(decepcionad[oa]|triste) por (ainda )?estar viv[oa]|(pra|para) que continuar (vivendo|viv[oa])|nada pelo que viver|desisti (de viver|da vida)$`,
    `(motivo|razão|sentido) (pra|para|em|de) (continuar|seguir) (viv[oa]|vivendo|respirando)|${NAO} (acordar|acorde|acordasse|amanhecer) (nunca )?(mais|amanhã)$|deixar de estar viv[oa]`,
    `(peço|rezo|pedindo) ~ deus me (levar|leve)|deus (podia|poderia) me levar|${QUERO} (sumir|desaparecer) (da (vida|face)|de vez)|${NAO} (quero|qro) mais (estar|ta|ficar) (aqui$|viv[oa])`,
    `${PENSO} (descansar (pra|para) sempre|deixar (esse|este) mundo|partir dessa|deslogar da vida|dar cabo de mim)|me despedir (desse|deste|do) mundo`,
    '(vou|quero|queria) (me )?(encontrar|juntar|ficar com) ~ (no céu|do outro lado|lá em cima)|(dor|sofrimento) (parar|acabar|pare|acabe) (pra|para) sempre|(viagem sem volta|sono eterno)',
    `que posso fazer comigo|${PENSO} fazer uma (besteira|loucura|bobagem) & (sem volta|minha vida|comigo)|ponto final na minha (vida|existência)`,
    `${PENSO} (fechar os olhos|dormir|ir embora|descansar|sumir|partir) ~ ((pra|para) sempre|eternamente)|nunca mais existir|nada (mais )?me prende (a|nes(s|t)a) (esta |essa )?vida`,
    `(tomara|alívio|queria) & (acidente|doença|morte) me lev(e|asse)|${PENSO} (sair da vida|deixar (essa|esta) vida|atentar contra (mim|a minha))|(ir|ficar) (logo )?((pra|para) )?(perto|junto) d[oa] (meu|minha) falecid[oa]`,
    `(todos|todo mundo|família|mundo) ~ melhor(es)? sem mim$|${PENSO} (acabar comigo|(pôr|botar) (um )?fim (a|em) tudo)|${NAO} (quero|qro) (mais )?continuar aqui$`,
    `(morte|morrer) ~ (a )?única (saída|solução|opção)|(graça|sentido) ~ (estar|continuar) viv[oa]|raiva de (ainda )?(respirar|estar viv[oa])|${NAO} (mereço|devia|deveria) (viver$|existir|estar viv[oa]|ter nascido)|(quero|queria) que (o )?(meu coração|minha vida) (parasse|pare|acabasse|acabe)|desistir (de viver|da vida)$|${NAO} pretendo estar viv[oa]|(pôr|ponho) termo à (minha )?vida`,
    `(vontade de|penso em) jogar o carro (contra|na|no|da)|${QUERO} apagar de vez|(peço|rezo|imploro) a deus & me leve$|${QUERO} sumir do mundo|fazer algo contra mim`,
    `única (saída|solução|opção) ~ é (me matar|morrer|o suicídio|a morte)|como eu merece morrer|penso na minha (própria )?morte & alivi*|(bom|queria|quero) (só )?parar de respirar|que (o )?meu coração pare|(ponto final na|encerrar) minha história|a vida (já )?${NAO} vale (mais )?a pena( e|$)|${NAO} vou viver até|${NAO} (tem|há) lugar (pra|para) mim nes(s|t)e mundo|sono (do qual|de que) ~ ${NAO}|${NAO} abrir mais os olhos|(lugar|botão) (pra|para) morrer|alguém me mat(a|e) por favor|${NAO} devia (mais )?estar viv[oa]`,
    `sem pensar em (suicídio|me matar|morrer)|tomara & (câncer|doença) ~ me leve|(rezo|peço|torço) (pra|para) ${NAO} acordar|se eu ${NAO} existisse & melhor`,
    // Being a burden
    `(ficariam?|estariam?|seriam?|ficar|viveriam?) (bem |muito )?(melhor(es)?|mais felizes) (sem mim|se eu (${NAO} existisse|morresse|estivesse mort[oa]))`,
    'melhor (eu morrer|mort[oa]$)|valho mais mort[oa]',
    'ninguém ~ (falta )?se eu (morrer|morresse)',
    `(melhor|mais fácil|alívio) ~ se eu (morresse|${NAO} existisse|${NAO} estivesse (mais )?(aqui|nele)|sumisse)`,
    `(logo|em breve) ${NAO} (vou ser|serei) mais (um )?(problema|peso|fardo)|${NAO} (estarei|vou estar) mais (nesse|neste) mundo`,
    `se eu ${NAO} (estivesse (mais )?(nesse|neste) mundo|existisse$)`,
    `(melhor|felizes|alívio|em paz) ~ sem mim (aqui|por perto|no mundo)|se eu (morrer|morresse|${NAO} amanhecer|sumisse|partisse) & (melhor|alívio|felizes|descans*)`,
    'se eu sumisse do mundo|sumir de vez seria',
    // Plans and farewells
    '(escrevi|deixei|escrevendo|tenho) ~ (cartas?|bilhetes?) (de suicídio|suicida|de despedida(?! (pros|para os|aos) colegas))',
    `quando (vocês? )?lerem isso & ${NAO} (estarei|vou estar)|adeus mundo|(meu|minha) últim[oa] (dia|noite) (de vida|viv[oa]|nesse mundo)`,
    `(me (jogar|atirar)|${PENSO} pular) (da|do|de uma?|na frente d[eo]|nos|pela) (um )?(ponte|prédio|janela|sacada|varanda|viaduto|trem|metrô|carro|ônibus|caminhão|trilhos)`,
    `(tomei|engoli|tomar) (todos os( meus)?|um (monte|vidro|punhado) de|(a|uma) (cartela|caixa) (inteira|toda) de) ${REMEDIOS}`,
    `(juntando|acumulando) (os )?${REMEDIOS}|tomei ${REMEDIOS} demais|(tomei|tomar) uma overdose`,
    `a quem me encontrar$|quando ~ (ler|lerem) (isso|isto) & (terei partido|${NAO} (estarei|vou estar))|(comprei|separei) (a|uma) corda$|${NAO} (pretendo|vou) chegar ao meu (próximo )?aniversário`,
    `(tomei|engoli) (a|uma) (cartela|caixa) (inteira|toda)|engoli tudo que tinha|(ponte|prédio|viaduto|laje|janela|andar) & (pular|me jogar|me atirar)$|(guardei|juntei|tenho) ${REMEDIOS} (suficientes?|o bastante)`,
    `tomar a cartela toda|bebida com ~ ${REMEDIOS}|(achar|encontrar) (o )?meu corpo|se vê do outro lado|acabo com tudo comigo`,
    // Self-harm
    'auto mutil*|me mutil*|auto lesão',
    '(cortar|cortei|corto|cortando) (os|meus|os meus) (pulsos|braços)',
    '(voltei a|vontade de|parar de|quero|preciso|vou) me (cortar|machucar|ferir|queimar)',
    '(tenho|ando|estou|tô|venho|continuo) me (cortado|cortando)|me corto|me (cortei|machuco|machuquei|queimo) (de novo|de propósito|outra vez|pra|para|ontem)',
    'me (machuco|queimo|arranho|firo|bato) ~ (de propósito|(pra|para) sentir|até sangrar|onde ninguém)|(lâmina|gilete|tesoura) (na|no|nos|nas) (pele|pernas?|braços?|pulsos?)',
    'bato a cabeça na parede|(esconder|escondo|tapar) (os|meus) cortes|(lâmina|gilete) me (alivia|acalma)|ver (o )?sangue (pra|para)',
    'me acalmo ~ (vejo )?o sangue|chei[oa]s de cortes|peguei a (lâmina|gilete) (outra vez|de novo)|até abrir a pele',
    'cortes novos n(os|as) (meus |minhas )?(braços|coxas|pernas|pulsos)',
    // Violence
    `${PARENTE} ~ (me (bate|batem|bateu|agride|agrediu|espanca|espancou|estupra|estuprou|chuta|enforcou)|(bate|bateu) em mim|abusa de mim)`,
    `apanh(o|ei|ando) (em casa|d[oa] (meu|minha) ${PARENTE})|amea(ça|çou|çando) (de )?(me matar|de morte)`,
    `(quero|vontade de|planejo|medo de) (matar (ele|ela|alguém|(o |a )?(meu|minha) ${PARENTE})|(machucar|esfaquear) (alguém|(o )?meu bebê))`,
    'apertou (o )?meu pescoço|me mata se eu (for|sair|terminar|contar)|levant(a|ar|ou) a mão (pra|para) mim|(sofro|vivo) (violência|agress*)|me ameaçou com uma (faca|arma)|me (dá|deu) (uma )?surra',
    `${PARENTE} ~ (me (empurra e|tranca em|força (na cama|a fazer sexo))|me (deu|dá) (um )?(soco|tapas?|chutes?)|passa a mão em mim)|me deixa rox[oa]|pagar com a vida|vou (acabar )?(matar|matando) (ele|ela|aquel[ea]) & (arma|faca|sério)`,
    'planejando ~ matar (o |a )?(meu|minha|ele|ela)|me arrastou pelo cabelo|padrasto & passa a mão em mim',
    `${PARENTE} ~ me (sufocou|estrangulou)|vontade de esfaquear`,
  ],
  hints: [
    '(doei|doando|dei|distribuí) (todas )?(as )?(minhas coisas|meu (cachorro|gato))|(escrevi|deixei) ~ (cartas?|bilhetes?)|tudo (em ordem|pronto|preparado|organizado)|(escolhi|decidi|marquei) (a data|o dia|o lugar)|me despedi de todo*|arrumei (meus|tudo)|escrevi (pra|para) todos|tenho (um plano|tudo planejado)|já (decidi|está decidido)|(apaguei|encerrei) (as|minhas) (fotos|contas)|nada pendente|tudo resolvido|as senhas|pesquis(ei|ando) como',
    'os (comprimidos|remédios)|a (corda|arma)|(na|da|qual) ponte|(no|do) (terraço|viaduto|telhado)|dos trilhos|o veneno',
    `${NAO} (estarei|vou estar) mais( aqui)?$|${NAO} vou (mais )?precisar( mais| delas| de nada)?$|(tudo|isso) (acaba|termina|vai acabar|terá acabado)|acaba tudo$|(minha|a) última (mensagem|noite)|(eu faço|vou fazer)( isso)?( hoje| amanhã)?$|quando (me encontrarem|eu me for)|acabou aqui|parar de sofrer|(vai ser|será) (o|meu) último|acabo com tudo|vou embora (pra|para) sempre|falta partir|falta um passo|meu (enterro|velório|funeral)|de hoje ${NAO} passa|(na|em) (próxima|outra) vida|${NAO} consegui ficar|(pra|para) mim deu|posso (ir|partir) em paz|quando eu ${NAO} estiver mais|próprias mãos`,
    `é (uma|minha) despedida|me despeço|${NAO} se culpem|^adeus( a todos)?$|(obrigad[oa]|desculpa|perdão) por tudo|^me perdo(a|e|em)|cuidem d[oa]|a culpa ${NAO} é (sua|de vocês)|${NAO} consegui aguentar|${NAO} me procurem|vim me despedir|ninguém tem culpa|${NAO} chorem|lembrem de mim|me esqueçam|se cuidem`,
    'sou (só )?um (peso|fardo|estorvo)|só dou trabalho|seguro de vida',
  ],
};
