"""Questions of the seeded tests. A line is `text | option | ...`; `*` marks a correct option."""

LINEAR_FUNCTIONS = """
y = 3x − 6 funksiya grafigi Ox oʻqini qaysi nuqtada kesadi? | (−2; 0) | *(2; 0) | (0; −6) | (6; 0)
Qaysi funksiyalar oʻsuvchi? | *y = 2x + 1 | y = 5 − x | *y = 0,5x | y = −3
y = kx + 1 grafigi (2; 7) nuqtadan oʻtadi. k ni toping. | 2 | 4 | *3 | 3,5
y = 4x − 1 ga parallel toʻgʻri chiziqni koʻrsating. | y = −4x | y = x − 1 | *y = 4x + 9
f(x) = 7 − 2x boʻlsa, f(−3) ni hisoblang. | 1 | *13 | −13 | 10
"""
POWERS = """
2³ · 2⁴ ifodaning qiymatini toping. | 64 | *128 | 4096 | 14
Qaysi sonlar irratsional? | *√2 | √49 | 0,(3) | *π
√50 ni soddalashtiring. | 2√5 | 25√2 | *5√2 | 10√5
5⁻² nimaga teng? | −25 | −10 | *0,04 | 0,2
(a³)² : a⁴ ifodani soddalashtiring. | a | *a² | a⁵ | a¹⁰
"""
SYSTEMS = """
x + y = 7 va x − y = 1. Sistemani yeching. | (3; 4) | *(4; 3) | (5; 2) | (6; 1)
Qaysi juftliklar 2x + y = 8 ning yechimi? | *(3; 2) | (2; 3) | *(0; 8) | (4; 1)
x + y = 2 va 2x + 2y = 5 sistemasi nechta yechimga ega? | *0 | 1 | 2 | Cheksiz koʻp
x + y = 5 va xy = 6 boʻlsa, x² + y² ni toping. | 25 | 19 | *13 | 11
y = x² va y = 4 grafiklari nechta nuqtada kesishadi? | 0 | 1 | *2 | 4
"""
QUADRATIC_EQUATIONS = """
x² − 4x + 3 = 0 tenglamaning diskriminantini toping. | 28 | *4 | −4 | 2
Qaysi sonlar x² − 5x + 6 = 0 tenglamaning ildizi? | *2 | −2 | *3 | −3
x² − 7x + 10 = 0 tenglama ildizlarining yigʻindisi nechaga teng? | −7 | 10 | *7 | 3
x² + 2x + 5 = 0 tenglama nechta haqiqiy ildizga ega? | *0 | 1 | 2
Qaysi tenglamalar chala kvadrat tenglama? | *x² − 9 = 0 | x² + x − 2 = 0 | *3x² + 6x = 0
2x² − 8 = 0 tenglamaning musbat ildizini toping. | 4 | *2 | 8 | 16
x² + 3x − 18 = 0 tenglama ildizlarining koʻpaytmasini toping. | 18 | −3 | *−18 | 3
k ning qaysi qiymatida x² − 6x + k = 0 bitta ildizga ega? | 3 | 6 | *9 | 36
x² − x − 12 ni koʻpaytuvchilarga ajrating. | *(x − 4)(x + 3) | (x + 4)(x − 3) | (x − 6)(x + 2)
Ildizlari 1 va 5 boʻlgan tenglamani tanlang. | x² + 6x + 5 = 0 | *x² − 6x + 5 = 0 | x² − 5x = 0
"""
INEQUALITIES = """
x² − 9 < 0 tengsizlikni yeching. | *(−3; 3) | (3; ∞) | (−∞; −3) | [−3; 3]
Qaysi sonlar x² − x − 6 > 0 ning yechimi? | *−3 | 0 | 3 | *4
(x − 1)(x − 5) ≤ 0 nechta butun yechimga ega? | 3 | 4 | *5 | 6
x² + 1 > 0 tengsizlikning yechimi qaysi? | *Barcha haqiqiy sonlar | x > −1 | Yechimi yoʻq
"""
PROGRESSIONS = """
a₁ = 3 va d = 4 boʻlsa, a₁₀ ni toping. | 43 | *39 | 40 | 36
1 dan 20 gacha boʻlgan natural sonlar yigʻindisini toping. | 200 | 190 | *210 | 420
Qaysilari arifmetik progressiya? | *2, 5, 8 | 1, 2, 4 | *9, 7, 5 | 1, 4, 9
"""
TRIANGLES = """
Katetlari 6 va 8 boʻlgan uchburchakning gipotenuzasini toping. | 14 | *10 | 12 | 7
Qaysi kesmalardan uchburchak yasash mumkin? | *3, 4, 5 | 1, 2, 3 | *5, 5, 9 | 2, 3, 7
Medianalar kesishish nuqtasida qanday nisbatda boʻlinadi? | 1 : 1 | *2 : 1 | 3 : 1
Tomoni 4 ga teng muntazam uchburchakning yuzini toping. | 8 | *4√3 | 2√3 | 8√3
"""
CIRCLES = """
Diametrga tiralgan ichki chizilgan burchak necha gradus? | 45° | 60° | *90° | 180°
Qaysi toʻrtburchaklarga doim tashqi aylana chizish mumkin? | *Kvadrat | Romb | *Toʻgʻri toʻrtburchak
Radiusi 5 ga teng doiraning yuzini toping. | 10π | *25π | 5π | 50π
"""
SAT_ALGEBRA = """
If 3x + 5 = 20, what is the value of 6x? | 5 | 15 | *30 | 40
What is the slope of the line 2x + 4y = 9? | 2 | *−1/2 | 1/2 | −2
A price of $80 rises by 15%. What is the new price? | $95 | *$92 | $88 | $68
"""
KINEMATICS = """
Автомобиль проехал 180 км за 2,5 ч. Найдите среднюю скорость. | 60 км/ч | *72 км/ч | 90 км/ч
Какие величины векторные? | *Скорость | Путь | *Ускорение | Время
Тело разгоняется из покоя с ускорением 2 м/с². Какой путь оно пройдёт за 3 с? | 6 м | *9 м | 18 м
Выразите 54 км/ч в метрах в секунду. | 10 м/с | *15 м/с | 20 м/с
Сколько секунд тело падает с высоты 20 м при g = 10 м/с²? | 1 | *2 | 4
"""
NEWTON_LAWS = """
Сила 12 Н действует на тело массой 3 кг. Найдите ускорение. | 36 м/с² | *4 м/с² | 0,25 м/с²
Когда равнодействующая равна нулю? | *В покое | При разгоне | *При движении с постоянным вектором v
Пружина жёсткостью 200 Н/м растянута на 5 см. Найдите силу упругости. | *10 Н | 40 Н | 1000 Н
Что служит мерой инертности тела? | Вес | *Масса | Скорость | Объём
"""
