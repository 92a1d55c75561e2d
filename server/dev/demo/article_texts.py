"""Invented articles, newest first. An image block is (IMAGE, caption, photo name)."""

from dataclasses import dataclass

from dahara.articles.models import ArticleCategory
from dahara.articles.schemas import ArticleBlockKind

PARAGRAPH = ArticleBlockKind.PARAGRAPH
HEADING = ArticleBlockKind.HEADING
LIST = ArticleBlockKind.LIST
QUOTE = ArticleBlockKind.QUOTE
IMAGE = ArticleBlockKind.IMAGE


@dataclass(frozen=True)
class DemoArticle:
    title: str
    category: ArticleCategory
    cover_name: str
    summary: str
    blocks: list[tuple[ArticleBlockKind, str] | tuple[ArticleBlockKind, str, str]]
    video_link: str | None = None
    is_lead: bool = False
    is_draft: bool = False


ARTICLES = [
    DemoArticle(
        "הרכיבה הראשונה מחוץ למגרש: כך מתכוננים",
        ArticleCategory.RIDING,
        "trail-ride-open-fields",
        "בשטח אין גדר שעוצרת ואין מדריך במרכז. חמש דקות של הכנה עושות את ההבדל.",
        [
            (
                PARAGRAPH,
                "סוס שהולך במגרש כמו שעון יכול להפוך בשטח לסוס אחר: שקית שעפה ברוח, רוכב "
                "אופניים שמגיח מעיקול, עדר פרות מאחורי הגדר. לכן ליציאה הראשונה בוחרים "
                "**מסלול קצר ומוכר**, ושותף עם סוס ותיק שכבר ראה הכול.",
            ),
            (HEADING, "לפני שעולים"),
            (
                LIST,
                "בודקים את ארבע הפרסות ומהדקים את החבק פעם נוספת\n"
                "מספרים למישהו לאן יוצאים ומתי חוזרים\n"
                "שמים את הטלפון **על הגוף**, לא באוכף\n"
                "לוקחים מים, מנקה פרסות וחבל הובלה",
            ),
            (IMAGE, "בשביל צר שומרים מרחק של סוס אחד לפחות.", "trail-ride-forest"),
            (HEADING, "הקצב של האיטי בחבורה"),
            (
                PARAGRAPH,
                "את עשר הדקות הראשונות עושים בהליכה. לא עוברים לטרוט בלי להודיע, ולא דוהרים "
                "בדרך חזרה: סוס לומד מהר מאוד שהבית הוא המקום שרצים אליו. שער בקר שפתחתם "
                "סוגרים, וכולם מחכים עד שמי שירד חוזר לאוכף.",
            ),
            (QUOTE, "רכיבה ראשונה מוצלחת היא רכיבה קצת משעממת."),
            (
                PARAGRAPH,
                "בחזרה לאורווה מעבירים יד על הרגליים ועל מקום האוכף, ומחפשים חום, שפשוף או "
                "קוץ. [רשימת ציוד להדפסה](https://example.com/trail-checklist) תעזור בפעם הבאה.",
            ),
        ],
        is_lead=True,
    ),
    DemoArticle(
        "פרסות בעונת הבוץ: שגרה של שלוש דקות",
        ArticleCategory.GROOMING,
        "horse-behind-paddock-fence",
        "לחות מרככת את הפרסה ומזמינה ריקבון. רוב הבעיות נמנעות בניקוי יומי.",
        [
            (
                PARAGRAPH,
                "אחרי הגשם הראשון המכלאה הופכת לעיסה, והפרסה סופגת מים כמו ספוג. מנקים "
                "**מהעקב אל הבוהן**, עוברים בחריצים שלצד הצפרדע ומברישים עד שרואים את הסוליה.",
            ),
            (HEADING, "מתי מתקשרים למפרזל או לווטרינר"),
            (
                LIST,
                "ריח חריף והפרשה שחורה\nפרסה חמה יותר מהאחרות\n"
                "מסמר שבולט או פרסת ברזל שזזה\nכל צליעה, גם קלה",
            ),
            (IMAGE, "גם סוס יחף צריך טילוף קבוע.", "care-farrier-rasping-hoof"),
            (PARAGRAPH, "והעיקר: פינה יבשה אחת לעמוד בה שווה יותר מכל משחה."),
        ],
        # An invented id: the demo links to nobody's video.
        video_link="dahara_demo",
    ),
    DemoArticle(
        "״הסוס לא יודע שזו תחרות״: שיחה עם תמר אלון",
        ArticleCategory.INTERVIEW,
        "sport-schooling-in-arena",
        "המאמנת מעמק חפר על פחד, על סבלנות ועל הסוסה שלימדה אותה להקשיב.",
        [
            (HEADING, "מה הדבר הראשון שאת מלמדת?"),
            (
                PARAGRAPH,
                "לנשום. זה נשמע מצחיק, אבל רוכבים עוצרים את הנשימה שלושה צעדים לפני המכשול, "
                "והסוס מרגיש את זה דרך האוכף. אני מבקשת מהם לספור בקול.",
            ),
            (QUOTE, "הסוס לא יודע שזו תחרות. הוא רק יודע שהיום את מתנהגת מוזר."),
            (HEADING, "ואיך חוזרים אחרי נפילה?"),
            (
                PARAGRAPH,
                "לאט. קודם נבדקים ומחליפים קסדה, ואחר כך חוזרים לתרגיל שהיה קל. הסוסה הראשונה "
                "שלי סירבה חצי שנה לקפוץ, עד שגילינו שהאוכף לוחץ. מאז אני שואלת קודם מה כואב.",
            ),
        ],
    ),
    DemoArticle(
        "תחרות ראשונה? כך נראה היום, שעה אחר שעה",
        ArticleCategory.COMPETITION,
        "sport-show-jumping-indoor",
        "מההעמסה לקרון ועד הליכת המסלול: סדר יום שמשאיר מקום להפתעות.",
        [
            (PARAGRAPH, "אורזים בערב שלפני, ומתאמנים על העמסה לקרון **שבוע מראש** ולא באותו בוקר."),
            (
                LIST,
                "שעתיים לפני: מגיעים, נרשמים ומציגים דרכון סוס\n"
                "שעה לפני: הולכים את המסלול ברגל וסופרים צעדים\n"
                "חצי שעה לפני: חימום, עם מעט קפיצות\n"
                "אחרי המקצה: הליכה, מים וצל",
            ),
            (PARAGRAPH, "המטרה בפעם הראשונה היא לסיים עם סוס רגוע. הסרטים יגיעו אחר כך."),
        ],
    ),
    DemoArticle(
        "רוכבי הכרמל יצאו לפנות את השבילים",
        ArticleCategory.NEWS,
        "landscape-carmel-ofer-forest",
        "שלושים מתנדבים, שני טנדרים ובוקר אחד של עבודה.",
        [
            (
                PARAGRAPH,
                "זה התחיל בדיווח על גדר תיל שקרסה אל השביל. בתוך שבוע התארגנה קבוצה, ובשישי "
                "בבוקר נאספו **ארבעים שקי פסולת** וכמאתיים מטרים של תיל חלוד.",
            ),
            (QUOTE, "תיל בתוך עשב הוא הדבר שהכי מפחיד אותי בשטח. הסוס פשוט לא רואה אותו."),
            (PARAGRAPH, "ראיתם מפגע? דיווח עם תמונה ומיקום מדויק עוזר לרשות למצוא אותו."),
        ],
    ),
    DemoArticle(
        "איך יודעים שהאוכף כבר לא מתאים",
        ArticleCategory.GROOMING,
        "tack-english-saddle",
        "גב של סוס משתנה עם הגיל, העונה והעבודה. האוכף נשאר אותו אוכף.",
        [
            (PARAGRAPH, "מניחים את האוכף בלי שמיכה ומביטים מאחור: צריך לראות **אור לכל האורך**."),
            (HEADING, "סימנים שכדאי לבדוק"),
            (
                LIST,
                "כתמים יבשים בתוך סימן הזיעה\nשערות לבנות חדשות ליד השכמה\n"
                "אוזניים לאחור בזמן הידוק החבק\nאוכף שמחליק תמיד לאותו צד",
            ),
            (PARAGRAPH, "שמיכה עבה לא מתקנת אוכף צר, כמו שגרב עבה לא מתקנת נעל קטנה."),
        ],
    ),
    DemoArticle(
        "רכיבה בקיץ: מים, צל ושעון מעורר",
        ArticleCategory.RIDING,
        "trail-ride-rest-by-lagoon",
        "",
        [(PARAGRAPH, "בימי שרב יוצאים עם אור ראשון, ומתכננים את המסלול לפי נקודות המים.")],
        is_draft=True,
    ),
]
