import type { Chance } from './chance';

const list = (text: string): string[] => text.trim().split(/\s*,\s*/);

/** A repeated entry comes up more often. */
const TRADES = list(`
  Papelaria, Papelaria, Papelaria, Tabacaria, Tabacaria, Café, Café, Quiosque, Quiosque,
  Pastelaria, Snack-Bar, Livraria, Minimercado, Casa, Bazar`);
const EPITHETS = list(`
  Central, da Sorte, Avenida, Estrela, Ideal, Moderna, Popular, Primavera, Girassol, Aurora,
  Pérola, Atlântico, Lusitana, Académica, Arco-Íris, Bom Dia, Ponto de Encontro, Nova Era,
  da Praça, da Estação, do Mercado, do Largo, do Rossio, da Ponte, do Jardim, da Vila, do Adro,
  da Esquina, do Coreto, São João, Santo António, São Pedro, Santa Luzia, O Cantinho, A Ferradura,
  O Cauteleiro, A Taluda, O Moinho, A Andorinha, O Farol, Caravela, Horizonte, Esperança`);
const GIVEN_NAMES = list(`
  Ana, António, Beatriz, Carlos, Conceição, Fátima, Fernando, Graça, Helena, Isabel, João,
  Joaquim, Jorge, José, Luís, Lurdes, Manuel, Margarida, Rosa, Rui, Teresa, Vítor`);
const SURNAMES = list(`
  Almeida, Alves, Amaral, Antunes, Araújo, Azevedo, Barbosa, Batista, Borges, Brandão, Cardoso,
  Carvalho, Castro, Coelho, Correia, Costa, Cunha, Dias, Domingues, Esteves, Faria, Ferreira,
  Figueiredo, Fonseca, Freitas, Gaspar, Gomes, Gonçalves, Guerreiro, Henriques, Leitão, Lopes,
  Lourenço, Machado, Magalhães, Marques, Martins, Medeiros, Mendes, Monteiro, Moreira, Neves,
  Nogueira, Nunes, Oliveira, Pacheco, Pereira, Pinheiro, Pinto, Ramos, Ribeiro, Rocha, Rodrigues,
  Santos, Silva, Simões, Soares, Sousa, Tavares, Teixeira, Valente, Vieira`);
const STREET_KINDS = list('Rua, Rua, Rua, Rua, Rua, Avenida, Avenida, Largo, Praça, Travessa');
const STREET_NAMES = list(`
  25 de Abril, 5 de Outubro, 1.º de Maio, da Liberdade, da República, do Comércio, da Igreja,
  da Estação, do Mercado, da Misericórdia, da Fonte, das Flores, das Oliveiras, do Castelo,
  dos Bombeiros Voluntários, dos Combatentes, dos Descobrimentos, de Santo António, de São João,
  Luís de Camões, Vasco da Gama, Infante D. Henrique, D. Afonso Henriques, Marquês de Pombal,
  Alexandre Herculano, Almeida Garrett, Eça de Queirós, Fernando Pessoa, Miguel Torga,
  Florbela Espanca, Amália Rodrigues, Gago Coutinho, Egas Moniz, General Humberto Delgado`);
const HONORIFICS = list('Dr., Prof., Eng.');

const makeUpPerson = ({ oneOf }: Chance): string => `${oneOf(GIVEN_NAMES)} ${oneOf(SURNAMES)}`;

export function makeUpName(chance: Chance): string {
  const { fraction, oneOf } = chance;
  const style = fraction();
  if (style < 0.45) return `${oneOf(TRADES)} ${oneOf(EPITHETS)}`;
  if (style < 0.75) return `${oneOf(TRADES)} ${oneOf(SURNAMES)}`;
  if (style < 0.93) return `${oneOf(TRADES)} ${makeUpPerson(chance)}`;
  return `${makeUpPerson(chance)} & ${oneOf(['Filhos', 'Irmão', oneOf(SURNAMES)])}, Lda.`;
}

export function makeUpAddress(chance: Chance): string {
  const { fraction, between, oneOf } = chance;
  const street =
    fraction() < 0.8 ? oneOf(STREET_NAMES) : `${oneOf(HONORIFICS)} ${makeUpPerson(chance)}`;
  const unit = fraction() < 0.12 ? `, Loja ${between(1, 24)}` : '';
  return `${oneOf(STREET_KINDS)} ${street}, ${between(1, 240)}${unit}`;
}
