import { MAX_LIST_ROWS } from './limits';
import type { Layout, Row } from './table';

// prettier-ignore
const HEADINGS = {
  id: ['Id', 'Id do Mediador', 'Código do Mediador', 'Cód. Mediador', 'Número do Mediador', 'N.º Mediador', 'Retailer Id', 'Identificador', 'Código'],
  name: ['Nome', 'Name', 'Designação', 'Nome do Estabelecimento', 'Estabelecimento', 'Nome Comercial', 'Designação Comercial', 'Denominação', 'Nome do Mediador', 'Nome da Loja', 'Ponto de Venda', 'Mediador', 'Shop Name', 'Store Name', 'Retailer Name', 'Retailer'],
  address: ['Morada', 'Address', 'Endereço', 'Rua', 'Street Address', 'Street'],
  door: ['Porta', 'N.º de Porta', 'Número de Porta', 'House Number'],
  postcode: ['Código Postal', 'Postcode', 'Cód. Postal', 'C. Postal', 'CP7', 'CP', 'Postal Code', 'Zip Code', 'Zip', 'CP4'],
  postcodeEnding: ['CP3'],
  locality: ['Localidade', 'Locality', 'Localidade Postal', 'Cidade', 'Town', 'City', 'Freguesia'],
  municipalityCode: ['Código do Concelho', 'Municipality Code', 'Cód. Concelho', 'Código do Município', 'Cód. Município', 'DICO', 'DTCC', 'DTMN', 'DICOFRE', 'DTMNFR', 'Código da Freguesia'],
  municipality: ['Concelho', 'Municipality', 'Município', 'Nome do Concelho', 'Municipality Name'],
  district: ['Código do Distrito', 'District Code', 'Cód. Distrito', 'Distrito', 'District'],
  lat: ['Latitude', 'Lat'],
  lng: ['Longitude', 'Lng', 'Lon', 'Long'],
  coordinates: ['Coordenadas', 'Coordinates', 'Coordenadas GPS', 'GPS'],
  precision: ['Precision'],
  phone: ['Telefone', 'Phone', 'Telefones', 'Telefone 1', 'Telefone Fixo', 'N.º de Telefone', 'Número de Telefone', 'Tel', 'Telef', 'Telf', 'Tlf', 'Tel/Fax', 'Telephone', 'Phone Number', 'Contacto Telefónico', 'Contacto', 'Contactos'],
  otherPhone: ['Telemóvel', 'Mobile', 'Tlm', 'Telefone 2', 'Phone 2'],
  games: ['Jogos', 'Games', 'Jogos Vendidos', 'Games Sold', 'Jogo', 'Game'],
  active: ['Ativo', 'Active', 'Activo'],
};

export type ListField = keyof typeof HEADINGS;
export type ListRow = Row<ListField>;

export const LIST_LAYOUT: Layout<ListField> = {
  headings: HEADINGS,
  required: ['name', 'address'],
  maxRows: MAX_LIST_ROWS,
};
