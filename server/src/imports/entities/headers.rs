//! The column headers that suggest each field, in English, Spanish and other European languages.

use crate::imports::vocabulary::{Field, Vocabulary, Words};

const NAME_SYNONYMS: Words = Words(
    "name fullname nombre nombrecompleto nombrecomercial razonsocial nome nom navn namn naam nazwa",
);

/// Has no keywords: a postal code or a phone number used as the code would merge unrelated rows.
const CODE: Field = Field {
    name: "code",
    synonyms: Words(
        "code codigo sku cod codice kode kod clave id ref reference referencia accountnumber
         accountno customernumber customerno clientnumber clientno storenumber storenum storeno
         itemnumber itemno productnumber productno partnumber numerocliente kundennummer kundennr
         kundenummer kundenr artikelnummer artikelnr varenummer varenr barcode ean upc",
    ),
    keywords: Words(""),
};

pub const CLIENT_VOCABULARY: Vocabulary = Vocabulary {
    subjects: Words(
        "client customer store shop outlet account business company retailer dealer party cliente
         tienda negocio empresa loja magasin kunde kunden firma butikk butik klant",
    ),
    required_fields: &["name"],
    fields: &[
        Field {
            name: "name",
            synonyms: NAME_SYNONYMS,
            keywords: Words("name nombre navn"),
        },
        CODE,
        Field {
            name: "contact",
            synonyms: Words("contact contacto contato kontakt phone telefono tel tlf"),
            keywords: Words(
                "phone telefon mobil movil celular whatsapp contact kontakt email correo",
            ),
        },
        Field {
            name: "addressLine",
            synonyms: Words(
                "address addressline addressline1 address1 direccion domicilio adresse",
            ),
            keywords: Words(
                "street gateadres gatuadres lieferadres deliveryaddress shippingaddress siteaddress
                 fulladdress billingaddress mailingaddress direccion calle endereco morada indirizzo
                 strasse straße adres",
            ),
        },
        Field {
            name: "lat",
            synonyms: Words("latitude latitud lat gpslat"),
            keywords: Words("latitud breddegrad breitengrad breedtegraad"),
        },
        Field {
            name: "lng",
            synonyms: Words("longitude longitud lng lon long gpslng gpslon gpslong"),
            keywords: Words("longitud lengdegrad langengrad lengtegraad"),
        },
        Field {
            name: "openingBalance",
            synonyms: Words("openingbalance saldoinicial balance saldo solde balancedue amountdue"),
            keywords: Words("openingbalance outstanding amountowed saldopendiente deuda"),
        },
        Field {
            name: "openingBalanceDate",
            synonyms: Words(
                "openingbalancedate fechasaldoinicial balancedate fechasaldo balanceasof asof",
            ),
            keywords: Words(""),
        },
    ],
};

pub const PRODUCT_VOCABULARY: Vocabulary = Vocabulary {
    subjects: Words(
        "product item article producto articulo produto produit prodotto produkt artikel vare",
    ),
    required_fields: &["name", "price"],
    fields: &[
        Field {
            name: "name",
            synonyms: NAME_SYNONYMS,
            keywords: Words("title descri designation libelle bezeichnung"),
        },
        CODE,
        Field {
            name: "unit",
            synonyms: Words(
                "unit uom unitmeasure unidad unidadmedida unidade unite unita einheit enhet eenheid
                 pack packsize packaging presentacion formato envase",
            ),
            keywords: Words(""),
        },
        Field {
            name: "price",
            synonyms: Words(
                "price unitprice sellingprice salesprice saleprice listprice precio preciounitario
                 precioventa pvp preco prix prezzo preis pris prijs cena rate mrp",
            ),
            keywords: Words("price precio preco prix prezzo preis pris prijs"),
        },
    ],
};

pub const USER_VOCABULARY: Vocabulary = Vocabulary {
    subjects: Words(
        "user employee staff member salesperson usuario empleado vendedor mitarbeiter ansatt",
    ),
    required_fields: &["name", "email"],
    fields: &[
        Field {
            name: "name",
            synonyms: NAME_SYNONYMS,
            keywords: Words("firstname givenname nombres prenom vorname fornavn"),
        },
        Field {
            name: "lastName",
            synonyms: Words("lastname surname familyname apellidos apellido nachname etternavn"),
            keywords: Words(""),
        },
        Field {
            name: "email",
            synonyms: Words(
                "email emailaddress workemail emailid mail correo correoelectronico courriel epost",
            ),
            keywords: Words("emailadres"),
        },
        Field {
            name: "role",
            synonyms: Words("role rol rolle ruolo perfil"),
            keywords: Words(""),
        },
        Field {
            name: "managerEmail",
            synonyms: Words("manageremail manager reportsto responsable"),
            keywords: Words("manager supervisor responsable gerente jefe"),
        },
    ],
};
